import { Fragment, type ReactNode } from 'react';

import { type ScopedHotkey, type Hotkey, HOTKEY_SCOPES } from '#platform/hotkeys/registry.ts';
import { Dialog } from '#ui/dialog.tsx';
import { KeyCaps } from '#ui/key-caps.tsx';
import { Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from './translations.ts';

function HotkeyRow({ hotkey: { keys, label } }: { hotkey: Hotkey }): ReactNode {
  return (
    <Row role="listitem" gap={6}>
      <Column isFlexible>
        <Text variant="label" color="text2">
          {label}
        </Text>
      </Column>
      {keys.map((key, index) => (
        <Fragment key={key}>
          {index > 0 && (
            <Text variant="caption" color="text3">
              {t('or')}
            </Text>
          )}
          <KeyCaps hotkey={key} />
        </Fragment>
      ))}
    </Row>
  );
}

export function HotkeyDialog({
  hotkeys,
  onClose,
}: {
  hotkeys: readonly ScopedHotkey[];
  onClose: () => void;
}): ReactNode {
  const scopes = HOTKEY_SCOPES.filter((scope) => hotkeys.some((hotkey) => hotkey.scope === scope));

  return (
    <Dialog title={t('title')} layout="rows" onClose={onClose}>
      {/* It takes the focus, so that the arrow keys scroll it. */}
      <Column tabIndex={0}>
        {scopes.map((scope) => (
          <Section key={scope} title={t(scope)}>
            <Column role="list" gap={6}>
              {hotkeys
                .filter((hotkey) => hotkey.scope === scope)
                .map((hotkey) => (
                  <HotkeyRow key={hotkey.keys[0]} hotkey={hotkey} />
                ))}
            </Column>
          </Section>
        ))}
        <Column padding={GUTTER}>
          <Text variant="label" color="text3">
            {t('hint')}
          </Text>
        </Column>
      </Column>
    </Dialog>
  );
}
