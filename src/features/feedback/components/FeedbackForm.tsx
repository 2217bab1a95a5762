import CloudOffIcon from '@material-symbols/svg-400/rounded/cloud_off.svg';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FEEDBACK_CATEGORIES } from '@/domain/feedback';
import type { DraftSource } from '@/features/feedback/draft-source';
import { useFeedbackForm } from '@/features/feedback/use-feedback-form';
import { useIsKeyboardVisible } from '@/features/feedback/use-is-keyboard-visible';
import { useIsOnline } from '@/platform';
import { createThemedStyles, PAGE_MARGIN } from '@/shared/theme';
import { Banner, Button, ScrollBody, Text, UnderlineTabs } from '@/shared/ui';

import { MessageField } from './MessageField';
import { ReplyEmailField } from './ReplyEmailField';

type Props = PropsWithChildren<{ source: DraftSource; banner?: ReactNode; onQueued: (messageId: string) => void }>;

/** The scrolling form, followed by `children`. While the keyboard is open, Send is docked above it. */
export function FeedbackForm({ source, banner, onQueued, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { control, submitForm } = useFeedbackForm(source, onQueued);
  const tabs = FEEDBACK_CATEGORIES.map((value) => ({ value, label: t(`feedback.categories.${value}`) }));
  const sendButton = <Button label={t('feedback.form.send')} onPress={submitForm} />;

  return (
    <>
      <ScrollBody>
        {!isOnline && <Banner icon={CloudOffIcon} message={t('feedback.explanations.offline')} />}
        {banner}
        <Controller
          control={control}
          name="category"
          render={({ field }) => <UnderlineTabs tabs={tabs} value={field.value} onChange={field.onChange} />}
        />
        <MessageField control={control} />
        <ReplyEmailField control={control} />
        {!isKeyboardVisible && sendButton}
        <Text variant="small" color="textMuted" align="center">
          {t('feedback.form.sentAlong')}
        </Text>
        {children}
      </ScrollBody>
      {isKeyboardVisible && (
        <View testID="keyboard-dock" style={styles.dock}>
          {sendButton}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border },
}));
