import { Parser } from 'saxen';

const FALSE_VALUES = ['0', 'false'];

/** Returns the set of indexes of the cell styles in `stylesXml` whose font is bold. */
export function findBoldStyleIndexes(stylesXml) {
  const boldFlagsByFontIndex = [];
  const fontIndexesByStyleIndex = [];
  let listName = null;

  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = qualifiedName.replace('x:', '');
    if (['fonts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) {
      listName = name;
    } else if (listName === 'fonts' && name === 'font') {
      boldFlagsByFontIndex.push(false);
    } else if (listName === 'fonts' && name === 'b') {
      boldFlagsByFontIndex[boldFlagsByFontIndex.length - 1] = !FALSE_VALUES.includes(
        getAttributes().val,
      );
    } else if (listName === 'cellXfs' && name === 'xf') {
      fontIndexesByStyleIndex.push(Number(getAttributes().fontId));
    }
  });
  parser.parse(stylesXml);

  return new Set(
    fontIndexesByStyleIndex.flatMap((fontIndex, styleIndex) =>
      boldFlagsByFontIndex[fontIndex] ? styleIndex : [],
    ),
  );
}
