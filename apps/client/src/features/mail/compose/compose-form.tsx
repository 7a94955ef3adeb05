import { sendMail } from '@atrium/domain/mail/draft-commands';
import { type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import Send from '@lucide/icons/icons/send';
import X from '@lucide/icons/icons/x';
import { type ReactNode, useState } from 'react';

import { AttachButtons } from '#platform/attachments/attach-buttons.tsx';
import { AttachmentList } from '#platform/attachments/attachment-list.tsx';
import { FileDropZone } from '#platform/attachments/file-drop-zone.ts';
import { useDispatch, useIsOffline } from '#platform/data/client.ts';
import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { formatTime } from '#ui/format.ts';
import { FormScrollView } from '#ui/keyboard.ts';
import { TextField } from '#ui/text-field.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { showToast } from '#ui/toast.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { useMessageActions } from '../actions/use-message-actions.tsx';
import { ROLE_ICONS } from '../folders.ts';
import { t } from '../translations.ts';
import { BodyField } from './body-field.tsx';
import { type DraftFields, type RecipientFieldName, toDraftContent } from './draft-fields.ts';
import { QuotePreview } from './quote-preview.tsx';
import { RecipientField } from './recipient-field.tsx';
import { SendStateBanner, useUndoSend } from './send-state-banner.tsx';
import { useDraftEditor } from './use-draft-editor.ts';

/** Longer than the toast that offers Undo. */
const UNDO_SECONDS = 8;

interface ComposeFormProps {
  id: string;
  /** `undefined` until the draft is first saved. */
  draft: MailMessage | undefined;
  storedFields: DraftFields;
  /** The message that the draft answers or forwards. */
  sourceId: string | undefined;
}

export function ComposeForm({ id, draft, storedFields, sourceId }: ComposeFormProps): ReactNode {
  const styles = useStyles();
  const { isPhone } = useTheme();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const undoSend = useUndoSend(id);
  const parentHref = sourceId ? `/mail/${sourceId}` : '/mail';
  const contextId = sourceId ?? draft?.id;
  const closeForm = (): void => returnTo(parentHref);
  const { moveToRole, confirmation } = useMessageActions(closeForm);
  const { fields, pickedFiles, changeFields, saveEdits, storeFields } = useDraftEditor(id, storedFields);
  const [showsCopies, setShowsCopies] = useState(fields.cc !== '' || fields.bcc !== '');
  const [showsErrors, setShowsErrors] = useState(false);

  const input = { id, ...toDraftContent(fields), undoSeconds: UNDO_SECONDS };
  const issues = sendMail.input.safeParse(input).error?.issues ?? [];
  const findError = (...names: (keyof DraftFields)[]): string | undefined =>
    issues.find(({ path }) => showsErrors && names.some((name) => name === path[0]))?.message;
  const bodyError = findError('text', 'attachments');

  async function submitForm(): Promise<void> {
    setShowsErrors(true);
    if (issues.length > 0 || !(await storeFields(() => dispatch(sendMail, input)))) return;

    showToast({
      message: t(isOffline ? 'sendingLater' : 'sending'),
      action: { label: t('undo'), onPress: undoSend },
    });
    closeForm();
  }

  async function discardDraft(savedDraft: MailMessage): Promise<void> {
    await saveEdits();
    moveToRole([savedDraft], 'trash');
  }

  useHotkeys([
    !pickedFiles.isAdding && { keys: ['Mod+Enter'], label: t('send'), run: () => void submitForm() },
  ]);

  const renderRecipients = (name: RecipientFieldName, trailing?: ReactNode): ReactNode => (
    <RecipientField
      label={t(name)}
      value={fields[name]}
      error={findError(name)}
      autoFocus={name === 'to' && fields.to === ''}
      trailing={trailing}
      onChangeText={(text) => changeFields({ [name]: text })}
    />
  );

  return (
    <Screen
      title={fields.subject || t('newMail')}
      subtitle={draft && t('draftSaved', { time: formatTime(draft.receivedAt) })}
      parentHref={parentHref}
      isDetailPane={isPhone}
      actions={
        <>
          {draft && (
            <IconButton
              icon={ROLE_ICONS.trash}
              label={t('discard')}
              onPress={() => void discardDraft(draft)}
            />
          )}
          <Button
            variant="primary"
            icon={Send}
            label={t('send')}
            isDisabled={pickedFiles.isAdding}
            onPress={() => void submitForm()}
          />
          {!isPhone && <IconButton icon={X} label={t('close')} onPress={closeForm} />}
        </>
      }
    >
      <FileDropZone style={styles.zone} onFiles={pickedFiles.addFiles}>
        <FormScrollView contentContainerStyle={styles.form}>
          {draft && <SendStateBanner message={draft} />}
          {renderRecipients(
            'to',
            !showsCopies && (
              <Button variant="quiet" label={t('showCopies')} onPress={() => setShowsCopies(true)} />
            ),
          )}
          {showsCopies && renderRecipients('cc')}
          {showsCopies && renderRecipients('bcc')}
          <TextField
            label={t('subject')}
            value={fields.subject}
            error={findError('subject')}
            onChangeText={(subject) => changeFields({ subject })}
          />
          <AttachmentList
            attachments={fields.attachments}
            onRemove={(removed) =>
              changeFields({
                attachments: fields.attachments.filter((attachment) => attachment.id !== removed.id),
              })
            }
          />
          {bodyError ? (
            <Text role="alert" variant="label" color="danger">
              {bodyError}
            </Text>
          ) : null}
          <BodyField
            context={contextId ? { kind: mailMessageKind.name, id: contextId } : undefined}
            text={fields.text}
            autoFocus={fields.to !== ''}
            actions={<AttachButtons draft={pickedFiles} />}
            onChange={(text) => changeFields({ text })}
          />
          {fields.quotedId !== null && (
            <QuotePreview fields={fields} savedQuote={draft?.quote} onChange={changeFields} />
          )}
        </FormScrollView>
      </FileDropZone>
      {confirmation}
    </Screen>
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  zone: { flex: 1, minHeight: 0 },
  form: { flexGrow: 1, gap: 12, padding: isPhone ? GUTTER : 24 },
}));
