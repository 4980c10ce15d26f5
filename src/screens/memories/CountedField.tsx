import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { space } from '@/components/theme/tokens';
import { useAnnouncement } from '@/components/useAnnouncement';
import { counted } from '@/lib/text';
import { lengthOf } from '@/memories/memory';

export function problemWith(text: string, limit: number): string | undefined {
  const length = lengthOf(text.trim());
  if (length > limit) return `That’s ${counted(length - limit, 'character')} too many.`;
  return length === 0 ? 'This can’t be blank.' : undefined;
}

interface Props extends TextFieldProps {
  value: string;
  limit: number;
  /** A blank field is only a problem once the owner has tried to save it. */
  wasSubmitted: boolean;
}

export function CountedField({ limit, wasSubmitted, ...field }: Props) {
  const length = lengthOf(field.value.trim());
  const problem = length > 0 || wasSubmitted ? problemWith(field.value, limit) : undefined;
  useAnnouncement(problem);
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text type="label" color="softText">
          {field.label}
        </Text>
        <Text type="caption" color={length > limit ? 'danger' : 'softText'}>
          {length} / {limit}
        </Text>
      </View>
      <TextField {...field} isInvalid={problem !== undefined} />
      {problem && (
        <Text role="alert" type="caption" color="danger" style={styles.line}>
          {problem}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  line: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.xs },
});
