export default {
  label: 'Período',
  today: 'Hoy',
  last7Days: 'Últimos 7 días',
  last30Days: 'Últimos 30 días',
  last90Days: 'Últimos 90 días',
  last12Months: 'Últimos 12 meses',
  year: 'Año {{year}}',
  quarter: 'Trimestre {{quarter}} de {{year}}',
};
