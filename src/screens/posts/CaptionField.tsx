// A caption, which says that it is too long as soon as it is.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parsePostCaption } from '@domain/posts/post';
import { MAX_TYPED_LENGTH } from '@domain/validation';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useLocale } from '@/i18n/locale';

type Props = Omit<FieldProps, 'label'> & { value: string; parse?: typeof parsePostCaption };

export function CaptionField({ parse = parsePostCaption, ...props }: Props): ReactNode {
  const { t, explain } = useLocale();
  const caption = parse(props.value);
  return (
    <Field
      {...props}
      multiline
      maxLength={MAX_TYPED_LENGTH}
      label={t('posts.caption')}
      error={caption.ok ? null : explain(caption)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72, maxHeight: 150, textAlignVertical: 'top' },
});
