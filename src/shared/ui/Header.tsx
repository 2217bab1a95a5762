import ChevronLeftIcon from '@material-symbols/svg-400/rounded/chevron_left.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '@/shared/theme';

import { CompactView } from './CompactView';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TitleBar } from './TitleBar';

/** The header of a tab's first screen: a large title, and a chip or caption on the right. */
export function TabHeader({ title, right }: { title: string; right?: ReactNode }): ReactElement {
  return (
    <CompactView style={styles.tabHeader}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {right}
    </CompactView>
  );
}

/** The header of a pushed screen: Back, a centred title, and icon buttons on the right. */
export function BackHeader({ title, right }: { title: string | ReactElement; right?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TitleBar
      title={title}
      left={
        <View style={styles.leftIcon}>
          <IconButton
            icon={ChevronLeftIcon}
            size={30}
            accessibilityLabel={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </View>
      }
      right={<View style={styles.rightIcons}>{right}</View>}
    />
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 56,
    paddingHorizontal: PAGE_MARGIN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  // The negative margins align the glyph, not its touch target, with the page margin.
  leftIcon: { marginLeft: -10 },
  rightIcons: { marginRight: -10, flexDirection: 'row' },
});
