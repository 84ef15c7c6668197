import mail from './mail.js';
import pdf from './pdf.js';
import terms from './terms.js';
import validation from './validation.js';

export default { mail, pdf, terms, validation };
