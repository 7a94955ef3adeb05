import ChevronLeft from '@lucide/icons/icons/chevron-left';
import type { ReactNode } from 'react';

import { IconButton } from './button.tsx';
import { Column, Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook, useTheme } from './theme.tsx';
import { GUTTER } from './tokens.ts';
import { t } from './translations.ts';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** For the first screen of a module. */
  isLarge?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, isLarge, onBack, actions }: HeaderProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const largeVariant = isPhone ? 'display' : 'title';
  const variant = isLarge && !onBack ? largeVariant : 'heading';
  const isInline = variant === 'title';

  return (
    <Row
      gap={isPhone ? 0 : 4}
      style={[styles.header, variant !== 'display' && styles.ruled, onBack && styles.withBack]}
    >
      {onBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}
      <Column isFlexible style={isInline && styles.inline}>
        <Text variant={variant} role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant={isInline ? 'label' : 'caption'}
            color="text3"
            numberOfLines={1}
            style={isInline && styles.inlineSubtitle}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  header: { minHeight: isPhone ? 52 : 56, paddingStart: GUTTER, paddingEnd: isPhone ? 6 : 12 },
  ruled: { borderBottomWidth: 1, borderColor: colors.line },
  withBack: { paddingStart: isPhone ? 2 : 8 },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  inlineSubtitle: { flex: 1 },
}));
