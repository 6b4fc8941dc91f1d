import { radius, size, space, themedStyles, typeScale } from '../../themes';

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingLeft: space.lg,
    paddingRight: space.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  pill: { minHeight: size.target, borderRadius: radius.pill, gap: space.sm },
  withButton: { paddingRight: space.xs },
  focused: { borderColor: colors.good },
  invalid: { borderColor: colors.bad },
  // No line height: on iOS it pushes a single line off centre. The box shows focus, not an outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.ink,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  multiline: {
    minHeight: 120,
    paddingTop: space.md,
    paddingBottom: space.md,
    lineHeight: typeScale.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
