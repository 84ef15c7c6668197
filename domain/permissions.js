export function isSupervisor(user) {
  return user.role === 'supervisor';
}

export function canSeeInspection(user, inspection) {
  return inspection.inspectorId === user.id || isSupervisor(user);
}

export function canEditInspection(user, inspection) {
  return (
    inspection.status === 'draft' &&
    inspection.deletedAt === null &&
    inspection.inspectorId === user.id
  );
}

/** `inspector` is the user record of `inspection.inspectorId`. */
export function canDeleteDraft(user, inspection, inspector) {
  const isInspectorInactive = inspector?.active === false;
  return (
    inspection.status === 'draft' &&
    (inspection.inspectorId === user.id || (isSupervisor(user) && isInspectorInactive))
  );
}

export function canEditFinding(finding) {
  return finding.status !== 'closed' && finding.deletedAt === null;
}

/** `isSigned` is true if a completed inspection's signed content names `finding`. */
export function canDeleteFinding(user, finding, isSigned) {
  return (
    finding.status === 'open' && !isSigned && (finding.reporterId === user.id || isSupervisor(user))
  );
}
