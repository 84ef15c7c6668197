import { listMoveTargets } from '@rondalog/domain/templateDrafts.js';
import { useTranslation } from 'react-i18next';

import { formatItemText, formatSectionName } from '../../format/templates.js';
import { joinParts } from '../../format/text.js';
import { useSectionsWithItems } from '../../hooks/templateSections.js';
import { PickerModal } from '../modal/PickerModal.js';
import { QueryState } from '../ui/QueryState.js';

/** `listOptions(sections)` returns `{ label, destination, isCurrent }` objects. */
function MovePicker({ templateId, title, listOptions, onSelect, onClose }) {
  const sections = useSectionsWithItems(templateId);
  if (!sections.data) {
    return sections.isError && <QueryState query={sections} />;
  }
  const options = listOptions(sections.data).map((option, index) => ({ ...option, value: index }));
  return (
    <PickerModal
      title={title}
      options={options}
      value={options.findIndex((option) => option.isCurrent)}
      onSelect={(index) => onSelect(options[index].destination)}
      onClose={onClose}
    />
  );
}

/** Calls `onSelect({ targetIndex })`. */
export function SectionMovePicker({ section, ...pickerProps }) {
  const { t } = useTranslation();

  function listOptions(sections) {
    return listMoveTargets(sections, section.id).map(
      ({ targetIndex, previousSibling, isCurrent }) => ({
        label: previousSibling
          ? t('templates.after', { name: formatSectionName(t, previousSibling) })
          : t('templates.sections.first'),
        destination: { targetIndex },
        isCurrent,
      }),
    );
  }

  const title = t('templates.sections.move', { number: section.number });
  return <MovePicker title={title} listOptions={listOptions} {...pickerProps} />;
}

/** A section's first and last positions carry its name, so that a search for that finds both. */
function formatItemTarget(t, section, { previousSibling, isLast }) {
  const name = formatSectionName(t, section);
  if (!previousSibling) {
    return t('templates.startOf', { name });
  }
  const label = t('templates.after', {
    name: joinParts(previousSibling.number, formatItemText(t, previousSibling)),
  });
  return isLast ? t('templates.endOf', { position: label, name }) : label;
}

/** Offers every position in every section, and calls `onSelect({ sectionId, targetIndex })`. */
export function ItemMovePicker({ item, ...pickerProps }) {
  const { t } = useTranslation();

  function listOptions(sections) {
    return sections.flatMap((section) =>
      listMoveTargets(section.items, item.id).map((moveTarget) => ({
        label: formatItemTarget(t, section, moveTarget),
        destination: { sectionId: section.id, targetIndex: moveTarget.targetIndex },
        isCurrent: moveTarget.isCurrent,
      })),
    );
  }

  const title = t('templates.items.move', { number: item.number });
  return <MovePicker title={title} listOptions={listOptions} {...pickerProps} />;
}
