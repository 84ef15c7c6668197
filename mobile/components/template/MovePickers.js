import { listMoveTargets } from '@rondalog/domain/siblingOrder.js';
import { useTranslation } from 'react-i18next';

import { formatItemText, formatSectionName } from '../../format/templates.js';
import { joinParts } from '../../format/text.js';
import { useMoveItem } from '../../hooks/templateItems.js';
import { useMoveSection, useSectionsWithItems } from '../../hooks/templateSections.js';
import { PickerModal } from '../modal/PickerModal.js';
import { QueryState } from '../ui/QueryState.js';

/** `listOptions(sections)` returns `{ label, description?, destination, isCurrent }` objects. */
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

export function SectionMovePicker({ templateId, record: section, onClose }) {
  const { t } = useTranslation();
  const moveSection = useMoveSection({ templateId, sectionId: section.id });

  function listOptions(sections) {
    return listMoveTargets(sections, section.id).map(
      ({ targetIndex, previousSibling, isCurrent }) => ({
        label: previousSibling
          ? t('templates.sections.after', { name: formatSectionName(t, previousSibling) })
          : t('templates.sections.first'),
        destination: { targetIndex },
        isCurrent,
      }),
    );
  }

  const title = t('templates.sections.move', { number: section.number });
  return (
    <MovePicker
      title={title}
      listOptions={listOptions}
      templateId={templateId}
      onSelect={moveSection.mutate}
      onClose={onClose}
    />
  );
}

/** A section's first and last positions carry its name, so that a search for that finds both. */
function describeItemTarget(t, section, { previousSibling, isLast }) {
  const name = formatSectionName(t, section);
  if (!previousSibling) {
    return { label: t('templates.items.startOf', { name }) };
  }
  const label = t('templates.items.after', { number: previousSibling.number });
  return {
    label: isLast ? joinParts(label, t('templates.items.endOf', { name })) : label,
    description: formatItemText(t, previousSibling),
  };
}

/** Offers every position in every section. */
export function ItemMovePicker({ templateId, record: item, onClose }) {
  const { t } = useTranslation();
  const moveItem = useMoveItem({ templateId, itemId: item.id });

  function listOptions(sections) {
    return sections.flatMap((section) =>
      listMoveTargets(section.items, item.id).map((moveTarget) => ({
        ...describeItemTarget(t, section, moveTarget),
        destination: { sectionId: section.id, targetIndex: moveTarget.targetIndex },
        isCurrent: moveTarget.isCurrent,
      })),
    );
  }

  const title = t('templates.items.move', { number: item.number });
  return (
    <MovePicker
      title={title}
      listOptions={listOptions}
      templateId={templateId}
      onSelect={moveItem.mutate}
      onClose={onClose}
    />
  );
}
