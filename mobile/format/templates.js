import {
  MAX_ITEM_TEXT_LENGTH,
  MAX_ITEMS_PER_TEMPLATE,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
} from '@rondalog/domain/limits.js';

import { joinParts } from './text.js';

export function formatSectionName(t, section) {
  return section.name.trim() || t('templates.sections.unnamed');
}

export function formatItemText(t, item) {
  return item.text.trim() || t('templates.items.noText');
}

/** Returns "Required · photo if non-compliant" or "Optional". */
export function formatItemRequirements(t, { required, photoRequired }) {
  return joinParts(
    required ? t('checklist.required') : t('checklist.optional'),
    photoRequired && t('checklist.photoRequired'),
  );
}

/** Returns the message for a `code` of listDraftProblems. */
export function formatTemplateProblem(t, code) {
  return t(`templates.problems.${code}`, {
    maxItemCount: MAX_ITEMS_PER_TEMPLATE,
    maxNameLength: MAX_NAME_LENGTH,
    maxTextLength: MAX_ITEM_TEXT_LENGTH,
    maxGuidanceLength: MAX_LONG_TEXT_LENGTH,
  });
}

/** Returns the reason why a template with `itemCount` items can take no other, or null. */
export function formatItemLimit(t, itemCount) {
  return itemCount >= MAX_ITEMS_PER_TEMPLATE
    ? t('errors.template_item_limit', { limit: MAX_ITEMS_PER_TEMPLATE })
    : null;
}
