import { StyleSheet } from 'react-native';

/** The arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  stack: { gap: 10 },
  tight: { gap: 2 },
  centred: { textAlign: 'center' },
  page: { padding: 14, gap: 10 },
});
