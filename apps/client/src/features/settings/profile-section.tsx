import Pencil from '@lucide/icons/icons/pencil';
import { type ReactNode, useState } from 'react';

import { useUserId } from '#platform/data/viewer.ts';
import { useUser, useWorkspace } from '#platform/people/directory.ts';
import { useFormatPhoneNumber } from '#platform/people/use-format-phone-number.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { HeaderButton } from '#ui/button.tsx';
import { PropertyRow, Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { ProfileDialog } from './profile-dialog.tsx';
import { t } from './translations.ts';

export function ProfileSection(): ReactNode {
  const user = useUser(useUserId());
  const workspace = useWorkspace();
  const formatPhoneNumber = useFormatPhoneNumber();
  const [isEditing, setIsEditing] = useState(false);
  if (!user) return null;

  const properties = [
    { label: t('title'), value: user.title },
    { label: t('workspace'), value: workspace?.domain },
    { label: t('extension'), value: user.phoneExtension },
    { label: t('businessNumber'), value: user.businessNumber && formatPhoneNumber(user.businessNumber) },
  ].filter((property) => property.value);

  return (
    <Section>
      <Row gap={12}>
        <UserAvatar userId={user.id} size={56} />
        <Column isFlexible>
          <Text variant="heading">{user.name}</Text>
          <Text variant="label" color="text3">
            {user.email}
          </Text>
        </Column>
        <HeaderButton icon={Pencil} label={t('editProfile')} onPress={() => setIsEditing(true)} />
      </Row>
      {properties.map(({ label, value }) => (
        <PropertyRow key={label} label={label}>
          {value}
        </PropertyRow>
      ))}
      {isEditing && <ProfileDialog user={user} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
