import account from './account.js';
import branding from './branding.js';
import checklist from './checklist.js';
import common from './common.js';
import dashboard from './dashboard.js';
import earlier from './earlier.js';
import errors from './errors.js';
import exportFiles from './exportFiles.js';
import periodExports from './exports.js';
import findings from './findings.js';
import followUp from './followUp.js';
import history from './history.js';
import home from './home.js';
import checklistImport from './import.js';
import inspections from './inspections.js';
import language from './language.js';
import locations from './locations.js';
import mail from './mail.js';
import markup from './markup.js';
import notifications from './notifications.js';
import passkeys from './passkeys.js';
import pdf from './pdf.js';
import periods from './periods.js';
import permissions from './permissions.js';
import photos from './photos.js';
import plans from './plans.js';
import report from './report.js';
import representative from './representative.js';
import review from './review.js';
import schedules from './schedules.js';
import signIn from './signIn.js';
import team from './team.js';
import templates from './templates.js';
import sync from './sync.js';
import terms from './terms.js';
import validation from './validation.js';
import verification from './verification.js';
import voids from './voids.js';
import workbook from './workbook.js';

export default {
  account,
  branding,
  checklist,
  common,
  dashboard,
  earlier,
  errors,
  exportFiles,
  exports: periodExports,
  findings,
  followUp,
  history,
  home,
  import: checklistImport,
  inspections,
  language,
  locations,
  mail,
  markup,
  notifications,
  passkeys,
  pdf,
  periods,
  permissions,
  photos,
  plans,
  report,
  representative,
  review,
  schedules,
  signIn,
  team,
  templates,
  sync,
  terms,
  validation,
  verification,
  voids,
  workbook,
};
