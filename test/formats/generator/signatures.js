import { getUser } from '../../../mobile/database/users.js';
import { completeInspection, loadReview } from '../../../mobile/operations/completeInspection.js';
import { generateReport } from '../../../mobile/operations/generateReport.js';
import { signAsRepresentative } from '../../../mobile/operations/representatives.js';
import { SIGNATURE_STROKES } from '../../builders.js';
import { advanceClock } from '../../server/clock.js';

async function loadContent(phone, { inspectionId }) {
  return (await loadReview(phone, { inspectionId, language: 'es' })).content;
}

export async function addRepresentativeSignature(phone, draft) {
  advanceClock({ minutes: 1 });
  await signAsRepresentative(phone, {
    reviewedContent: await loadContent(phone, draft),
    signerName: 'François Nuñez',
    role: 'Jefe de producción',
    statement: 'Presencié esta inspección.',
    strokes: SIGNATURE_STROKES.map((points) => points.map(([x, y]) => [x + 20, y - 10])),
  });
}

export async function completeWithReport(phone, draft) {
  advanceClock({ minutes: 1 });
  await completeInspection(phone, {
    reviewedContent: await loadContent(phone, draft),
    signerName: (await getUser(phone.database, phone.userId)).displayName,
    strokes: SIGNATURE_STROKES,
  });
  await generateReport(phone, draft);
}
