// A screen above the tabs: a way back, a title and a hairline.
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET } from '@/config/metrics';
import { INK } from '@/config/palette';
import { useLocale } from '@/i18n/locale';
import { IconButton } from './ui/IconButton';
import { Page } from './ui/Page';
import { Text } from './ui/Text';
import { TopBar } from './ui/TopBar';

interface Props extends PropsWithChildren {
  /** Words are centred. Anything else fills the bar. */
  title: ReactNode;
  /** One icon button, at the bar's end. */
  button?: ReactNode;
}

export function SubPage({ title, button, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <Page>
      <TopBar style={styles.hairline}>
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {typeof title === 'string' ? (
          <Text
            variant="barTitle"
            align="center"
            role="heading"
            numberOfLines={1}
            style={[styles.title, !button && styles.alone]}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {button}
      </TopBar>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  hairline: { borderBottomWidth: 1, borderBottomColor: INK.accentLine },
  title: { flex: 1 },
  alone: { marginEnd: MIN_TARGET },
});
