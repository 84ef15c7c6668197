export default {
  name: 'Español',
  code: 'es',
  title: 'Idioma',
  system: 'Idioma del teléfono',
  effect:
    'Se usa en la app y en los correos que recibe. Cada informe conserva el idioma en que se firmó.',
  // A date-fns pattern.
  monthPattern: "LLLL 'de' yyyy",
};
