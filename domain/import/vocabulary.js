// The English and Spanish words that the import recognizes, in lower case and without accents.
import { toSearchText } from '../text.js';

function toWordSet(words) {
  return new Set(words.trim().split(/\s+/));
}

function toPhrasePattern(alternatives) {
  return new RegExp(`^(${alternatives.join('|')})$`);
}

// In order of precedence: "Item no." names a number column, and "Photo required" no required one.
const HEADING_WORDS_BY_ROLE = {
  number: toWordSet(
    `# nr nro num numero number numeral id ref code codigo sl sr sn sno serial seq`,
  ),
  photoRequired: toWordSet(`photo photos picture foto fotos fotografia fotografica`),
  guidance: toWordSet(`
    guidance guide guideline guidelines help hint hints tip tips instruction instructions how method
    explanation guia ayuda orientacion indicacion indicaciones instruccion instrucciones como metodo
    modo explicacion`),
  other: toWordSet(`
    comment comments remark remarks note notes observation observations action actions corrective
    finding findings responsible owner date due priority severity weight evidence reference initials
    frequency type recommendation recommendations comentario comentarios observacion observaciones
    obs nota notas accion acciones correctiva correctivas hallazgo hallazgos responsable fecha plazo
    prioridad peso evidencia evidencias referencia frecuencia tipo recomendacion recomendaciones
    cantidad quantity qty`),
  section: toWordSet(`
    section sections category categories group topic theme heading chapter seccion categoria grupo
    tema capitulo apartado rubro bloque`),
  required: toWordSet(`required mandatory obligatorio obligatoria requerido requerida requiere`),
  optional: toWordSet(`optional opcional`),
  text: toWordSet(`question questions text checkpoint checkpoints pregunta preguntas texto`),
  description: toWordSet(`description descriptions detail details descripcion detalle detalles`),
  item: toWordSet(`
    item items check checks checklist point points requirement requirements criteria criterion task
    tasks activity aspect aspects parameter parameters particulars element elements aspecto aspectos
    criterio criterios requisito requisitos requerimiento punto puntos elemento elementos actividad
    actividades tarea tareas concepto conceptos parametro parametros condiciones verificacion`),
  area: toWordSet(`area areas zone location system component zona ubicacion sistema componente`),
  answer: toWordSet(`
    yes y no n na a ok nok not pass fail good fair poor bad safe unsafe satisfactory unsatisfactory
    sat unsat compliant non compliance applicable acceptable done status result results answer
    response score rating condition si s c nc cp b r m cumple cumplimiento aplica parcial
    parcialmente conforme bueno buena bien regular malo mala mal estado resultado respuesta puntaje
    calificacion condicion mon tue wed thu fri sun monday tuesday wednesday thursday friday saturday
    sunday lun mar mie jue vie sab dom lunes martes miercoles jueves viernes sabado domingo`),
};

const FILLER_WORDS = toWordSet(`
  to be of the for or and if any what look name title inspect inspected inspection checked verify
  verified audit safety needed taken de del la el los las por o e que se nombre titulo inspeccion
  inspeccionar verificar evaluar revisar observar comprobar evaluado evaluados evaluacion revision
  control chequeo lista english spanish ingles espanol en es`);

// "No" alone is an answer.
const NUMBER_HEADING_PATTERN = /^((s|item|question) no?|no? (de )?(item|pregunta))$/;

const HEADING_WORD_SETS = Object.entries(HEADING_WORDS_BY_ROLE);

// "Firma del jefe de área" is a label, but "Firma del jefe en el permiso" is an item.
const SPANISH_COMPLEMENTS = '( (y|y o|del|de|de la|de los) \\w+( \\w+)?){0,3}( (de quien|que) .*)?';

// Labels that are never an item.
const FORM_LABEL_PATTERN = toPhrasePattern([
  '(\\w+ ){0,2}(signatures?|initials|comments|remarks|observations)',
  '(inspected|checked|audited|approved|reviewed|completed|prepared|verified|signed) by',
  '(inspeccionado|revisado|auditado|aprobado|elaborado|realizado|verificado) por',
  `(firmas?|observaciones|comentarios|nombres? y (firma|apellidos?|cargo))( \\w+)?${SPANISH_COMPLEMENTS}`,
  'name|nombre|date|fecha|notes|notas|signed|sign off',
  'inspector|auditor|supervisor|responsable|elaboro|reviso|aprobo|vo bo',
  '((section|overall|final) )?((sub ?)?total( score| points)?|score)|puntaje( \\w+)?',
  '(form|formato|formulario) .*(rev|revision|version) \\d+|(page|pagina) \\d+ (of|de) \\d+',
]);

// Labels that need a colon or a line to write on: "Expiry date" alone can be an item.
const PROMPT_LABEL_PATTERN = toPhrasePattern([
  '(\\w+ ){0,2}(date|name|comment|notes?)',
  '(fecha|nombres?|notas?|observacion(es)?|comentarios?|responsable|comments|remarks)( .*)?',
  'location|time|key|legend|instructions|important',
  'cargo|lugar|hora|leyenda|convenciones|instrucciones|importante',
]);

const DESCRIPTION_HEADING_PATTERN =
  /^(what to (check|look|inspect|verify)|que (comprobar|revisar|verificar))/;

const YES_WORDS = toWordSet(`
  yes y si s true verdadero 1 x ✓ ✔ ✅ ☑ ☒ required mandatory obligatorio obligatoria requerido
  requerida`);
const NO_WORDS = toWordSet(`no n false falso 0 optional opcional`);
const NOT_REQUIRED_PATTERN = /^not? (required|mandatory|obligatori[oa]|requerid[oa])$/;

export const KEY_LABELS = toWordSet('key legend leyenda convenciones simbologia nomenclatura');
// These head a column of items, but do not make their row a header: a signature block has a "Title".
export const ITEM_TITLE_HEADINGS = toWordSet('title titulo label');
export const NAME_LABELS = toWordSet('template plantilla');
export const TYPE_LABELS = toWordSet('type tipo');
export const TITLE_PATTERN = /check|inspec|audit|chequeo|verificaci/i;

export const INSPECTION_TYPES_BY_WORD = new Map([
  ['physical', 'physical'],
  ['fisica', 'physical'],
  ['walkthrough', 'walkthrough'],
  ['recorrido', 'walkthrough'],
]);

/** Returns the words of `text` as the vocabulary spells them, without a suffix such as "(s)". */
export function toPhrase(text) {
  return toSearchText(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/\(.*\)|[\s!-"$-/:-@[-`{-~¿¡°º–—☐□\uFE0F]+/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** Returns the role of a column that `phrase` heads, or null unless all its words are known. */
export function getHeadingRole(phrase) {
  if (NUMBER_HEADING_PATTERN.test(phrase)) {
    return 'number';
  }
  if (DESCRIPTION_HEADING_PATTERN.test(phrase)) {
    return 'description';
  }
  const words = phrase.split(' ').filter((word) => !FILLER_WORDS.has(word));
  if (!words.every((word) => HEADING_WORD_SETS.some(([, wordSet]) => wordSet.has(word)))) {
    return null;
  }
  return (
    HEADING_WORD_SETS.find(([, wordSet]) => words.some((word) => wordSet.has(word)))?.[0] ?? null
  );
}

/** `isPrompt` is true if a colon or a line to write on follows the label's `phrase`. */
export function isFormLabel(phrase, isPrompt) {
  return FORM_LABEL_PATTERN.test(phrase) || (isPrompt && PROMPT_LABEL_PATTERN.test(phrase));
}

/** Returns true for a word that means yes, false for one that means no, and otherwise null. */
export function parseYesNo(phrase) {
  if (YES_WORDS.has(phrase)) {
    return true;
  }
  return NO_WORDS.has(phrase) || NOT_REQUIRED_PATTERN.test(phrase) ? false : null;
}
