import type { TwoStepSetup } from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';
import Check from '@lucide/icons/icons/check';
import Copy from '@lucide/icons/icons/copy';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { Image, Linking, Platform } from 'react-native';

import { Button } from '#ui/button.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';

function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Button
      icon={isCopied ? Check : Copy}
      label={isCopied ? t('copied') : label}
      onPress={() => void setStringAsync(text).then(setIsCopied)}
    />
  );
}

/** A phone cannot scan its own screen, but authenticator apps open `otpauth:` links. */
function AuthenticatorButton({ uri }: { uri: string }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <>
      <Button
        label={t('openAuthenticator')}
        onPress={() => void Linking.openURL(uri).catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <Text variant="label" color="danger" role="alert">
          {t('noAuthenticator')}
        </Text>
      )}
    </>
  );
}

function Step({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={8}>
      <Text weight={600} role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** The recovery codes come first, so that no one turns two-step sign-in on without having seen them. `children` is the code field. */
export function TwoStepInstructions({
  setup,
  children,
}: {
  setup: TwoStepSetup;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();

  return (
    <Column gap={20}>
      <Step title={t('saveCodesTitle')}>
        <Text variant="label" color="text2">
          {t('saveCodesMessage')}
        </Text>
        <Row style={styles.codes}>
          {setup.recoveryCodes.map((code) => (
            <Text key={code} variant="label" selectable style={styles.code}>
              {code}
            </Text>
          ))}
        </Row>
        <CopyButton label={t('copyCodes')} text={setup.recoveryCodes.join('\n')} />
      </Step>

      <Step title={t('scanTitle')}>
        <Row gap={12}>
          <Image
            accessible
            aria-label={t('qrCode')}
            source={{ uri: setup.qrCodeUrl }}
            style={styles.qrCode}
          />
          <Column isFlexible gap={8}>
            <Text variant="label" color="text2">
              {t('scanMessage')}
            </Text>
            <Text variant="label" weight={500} selectable>
              {setup.key}
            </Text>
            <CopyButton label={t('copyKey')} text={setup.key.replaceAll(' ', '')} />
          </Column>
        </Row>
        {Platform.OS !== 'web' && <AuthenticatorButton uri={setup.uri} />}
      </Step>

      <Step title={t('confirmTitle')}>{children}</Step>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, controlRadius }) => ({
  codes: {
    flexWrap: 'wrap',
    rowGap: 2,
    paddingVertical: 10,
    borderRadius: controlRadius,
    backgroundColor: colors.fill,
  },
  code: { flexGrow: 1, minWidth: '50%', textAlign: 'center', fontVariant: ['tabular-nums'] },
  qrCode: { width: 160, height: 160, borderRadius: RADIUS.row },
}));
