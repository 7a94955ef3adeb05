import { MONOSPACE_FONT } from '#ui/fonts.ts';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';

const PAGE_WIDTH = 760;

/** By block type. */
export const useTextStyles = createStyleHook(({ colors, getTextStyle }) => ({
  paragraph: {},
  heading1: { ...getTextStyle('title'), marginTop: 20 },
  heading2: { ...getTextStyle('heading'), marginTop: 16 },
  heading3: { ...getTextStyle('body', 600), color: colors.text2, marginTop: 4 },
  bullet: {},
  numbered: {},
  checklist: {},
  quote: { paddingStart: 12, borderStartWidth: 3, borderColor: colors.control, color: colors.text2 },
  code: {
    ...getTextStyle('label'),
    fontFamily: MONOSPACE_FONT,
    marginVertical: 4,
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: RADIUS.row,
    backgroundColor: colors.fill,
  },
}));

export const useEditorStyles = createStyleHook(({ colors, isPhone, targetSize, getTextStyle }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    width: '100%',
    maxWidth: PAGE_WIDTH,
    marginHorizontal: 'auto',
    paddingStart: isPhone ? GUTTER : 40,
    paddingEnd: isPhone ? 28 : 40,
  },
  target: { minHeight: targetSize },
  reversedLine: { flexDirection: 'row-reverse' },
  selectedLine: { backgroundColor: colors.accentSoft },
  title: { ...getTextStyle('display'), flex: 1, marginTop: isPhone ? GUTTER : 32, marginBottom: 8 },
  input: { flex: 1, paddingTop: 4, paddingBottom: 4, textAlignVertical: 'top' },
  checklistInput: { alignSelf: 'center' },
  checked: { color: colors.text3, textDecorationLine: 'line-through' },
  checkbox: { marginStart: (20 - targetSize) / 2 },
  marker: { minWidth: 26, paddingTop: 4, paddingEnd: 6, textAlign: 'center' },
  presence: { position: 'absolute', end: 4, bottom: 4 },
}));
