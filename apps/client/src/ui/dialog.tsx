import X from '@lucide/icons/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from './button.tsx';
import { Header } from './header.tsx';
import { revealFocusedInput } from './keyboard.ts';
import { Overlay } from './overlay.tsx';
import { ScrollView } from './scroll-view.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { GUTTER, OVERLAY_SHADOW, RADIUS } from './tokens.ts';
import { t } from './translations.ts';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** `form` pads and scrolls the content. `rows` only scrolls it. `list` gives a fixed height for content that scrolls itself. */
  layout?: 'form' | 'rows' | 'list';
  /** The buttons, with the main action last. */
  footer?: ReactNode;
  /** For input that no draft keeps. The dialog then asks before it closes. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** A sheet on phones and a modal on larger screens. It is open for as long as it is rendered. */
export function Dialog({
  title,
  onClose,
  layout = 'form',
  footer,
  hasUnsavedInput,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasUnsavedInput ? (): void => setIsConfirmingClose(true) : onClose;

  return (
    <Overlay label={title} onClose={requestClose} style={[styles.layer, { paddingTop: insets.top + GUTTER }]}>
      <View style={[styles.dialog, layout === 'list' && styles.tall, { paddingBottom: insets.bottom }]}>
        <Header title={title} actions={<IconButton icon={X} label={t('close')} onPress={requestClose} />} />
        {layout === 'list' ? (
          children
        ) : (
          <ScrollView
            ref={scrollViewRef}
            contentContainerStyle={styles[layout]}
            onLayout={() => revealFocusedInput(scrollViewRef.current)}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {isConfirmingClose && <DiscardDialog onKeep={() => setIsConfirmingClose(false)} onDiscard={onClose} />}
    </Overlay>
  );
}

export function DiscardDialog({
  onKeep,
  onDiscard,
}: {
  onKeep: () => void;
  onDiscard: () => void;
}): ReactNode {
  return (
    <Dialog
      title={t('discardTitle')}
      onClose={onKeep}
      footer={
        <>
          <Button label={t('keepEditing')} onPress={onKeep} />
          <Button variant="danger" label={t('discardChanges')} onPress={onDiscard} />
        </>
      }
    >
      <Text color="text2">{t('discardMessage')}</Text>
    </Dialog>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  layer: { alignItems: 'center', justifyContent: isPhone ? 'flex-end' : 'center' },
  dialog: {
    flexShrink: 1,
    width: isPhone ? '100%' : 480,
    marginBottom: isPhone ? 0 : GUTTER,
    overflow: 'hidden',
    borderRadius: RADIUS.dialog,
    borderBottomStartRadius: isPhone ? 0 : RADIUS.dialog,
    borderBottomEndRadius: isPhone ? 0 : RADIUS.dialog,
    backgroundColor: colors.raised,
    boxShadow: OVERLAY_SHADOW,
  },
  tall: { height: isPhone ? '100%' : 580 },
  form: { gap: GUTTER, padding: GUTTER },
  rows: { paddingVertical: 8 },
  footer: {
    flexDirection: isPhone ? 'column-reverse' : 'row',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
