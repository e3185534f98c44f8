import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '@/data/workspace';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

export function PreviewLine() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const preview = useWorkspace((workspace) => workspace.preview);
  if (!preview) return null;
  return (
    <Text
      color={colors.brand}
      style={[styles.line, { backgroundColor: colors.brandWash, marginTop: insets.top }]}
    >
      {t(`common.preview.${preview}`)}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { fontSize: 11, textAlign: 'center', paddingVertical: 2 } });
