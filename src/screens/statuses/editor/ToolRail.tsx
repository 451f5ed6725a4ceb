// The tools that float down one side of the canvas.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureButton } from '@/components/ui/PictureButton';
import { SPACE } from '@/config/metrics';
import { useLocale } from '@/i18n/locale';

const ICONS = { text: 'text', pen: 'brush', ground: 'color-palette' } as const;
export type Tool = keyof typeof ICONS;

interface Props extends PropsWithChildren {
  tools: readonly Tool[];
  chosen: Tool;
  onChoose(tool: Tool): void;
}

export function ToolRail({ tools, chosen, onChoose, children }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.rail}>
      {tools.map((tool) => (
        <PictureButton
          key={tool}
          role="radio"
          aria-checked={tool === chosen}
          isBlue={tool === chosen}
          icon={tool === chosen ? ICONS[tool] : `${ICONS[tool]}-outline`}
          label={t(`statuses.tools.${tool}`)}
          onPress={() => onChoose(tool)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', top: SPACE.tight, end: 0 },
});
