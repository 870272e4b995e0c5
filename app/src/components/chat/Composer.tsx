import { LIMITS, messageSend } from '@matchmaking/contract';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { colors, radius, sizes, space, typography } from '../../constants/theme';
import { t } from '../../i18n';
import { queueMessage } from '../../services/outbox';
import { saveDraft, useDraft } from '../../store/chatDrafts';
import { AppText, Field, Icon, Row, Tappable } from '../common';
import { inputStyles } from '../common/Field';

const COUNT_FROM = LIMITS.messageLength - 200;
const MOST_LINES = 5;

// A phone's input grows with its text by itself.
const growing: object | undefined = Platform.select({ web: { fieldSizing: 'content' } });

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const draft = useDraft(conversationId);
  const [isFocused, setFocused] = useState(false);
  const checked = messageSend.shape.body.safeParse(draft);
  const tooLong = checked.error?.issues.find(({ code }) => code === 'too_big')?.message;

  const send = (): void => {
    if (checked.success && queueMessage(conversationId, checked.data)) saveDraft(conversationId, '');
  };
  const counter = draft.length >= COUNT_FROM && (
    <AppText variant="caption" color="muted" tone={tooLong ? 'error' : undefined}>
      {`${draft.length}/${LIMITS.messageLength}`}
    </AppText>
  );
  return (
    <Field error={tooLong} counter={counter}>
      <Row
        gap="sm"
        align="flex-end"
        style={[styles.pill, isFocused && inputStyles.focused, Boolean(tooLong) && inputStyles.invalid]}
      >
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          aria-invalid={Boolean(tooLong)}
          placeholder={t('chat.composer.placeholder')}
          placeholderTextColor={colors.muted}
          selectionColor={colors.tealBright}
          keyboardAppearance="dark"
          value={draft}
          onChangeText={(text) => saveDraft(conversationId, text)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[inputStyles.text, styles.input, growing]}
        />
        <Tappable
          aria-label={t('chat.composer.send')}
          disabled={!checked.success}
          onPress={send}
          style={styles.send}
        >
          <Icon name="send" color="text" />
        </Tappable>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  pill: {
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: sizes.target / 2 + space.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: { maxHeight: MOST_LINES * typography.body.lineHeight },
  send: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tealFill,
  },
});
