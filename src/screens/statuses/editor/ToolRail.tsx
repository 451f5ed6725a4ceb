// The buttons that float over the canvas: close on one side, and the tools down the other.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureButton } from '@/components/ui/PictureButton';
import { SettingRow } from '@/components/ui/SettingRow';
import { SPACE } from '@/config/metrics';
import type { StatusDraft } from '@/hooks/statuses/useStatusDraft';
import { useLocale } from '@/i18n/locale';
import { SourceSheet } from '../SourceSheet';

const TOOLS = [
  { name: 'text', icon: 'text' },
  { name: 'pen', icon: 'brush' },
  { name: 'ground', icon: 'color-palette' },
] as const;
export type Tool = (typeof TOOLS)[number]['name'];

interface Props {
  draft: StatusDraft;
  /** Null while the status cannot be changed. */
  tool: Tool | null;
  onChoose(tool: Tool): void;
}

export function ToolRail({ draft: { work, edit, attach }, tool, onChoose }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocale();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <PictureButton
        icon="close"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={styles.close}
      />
      {tool && (
        <View style={styles.rail}>
          {TOOLS.map(({ name, icon }) => (
            <PictureButton
              key={name}
              role="radio"
              aria-checked={name === tool}
              isBlue={name === tool}
              icon={name === tool ? icon : `${icon}-outline`}
              label={t(`statuses.tools.${name}`)}
              onPress={() => onChoose(name)}
            />
          ))}
          <PictureButton
            icon="image-outline"
            label={t('statuses.media')}
            onPress={() => setPicking(true)}
          />
        </View>
      )}
      {isPicking && (
        <SourceSheet
          title={t('statuses.media')}
          onPicked={(picked) => {
            setPicking(false);
            attach.run(picked);
          }}
          onClose={() => setPicking(false)}
        >
          {work.scene.media && (
            <SettingRow
              isDanger
              icon="trash-outline"
              label={t('statuses.removeMedia')}
              onPress={() => {
                setPicking(false);
                edit(() => ({ media: null }));
              }}
            />
          )}
        </SourceSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: SPACE.tight, start: 0 },
  rail: { position: 'absolute', top: SPACE.tight, end: 0 },
});
