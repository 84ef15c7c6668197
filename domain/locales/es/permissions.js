export default {
  NSCameraUsageDescription:
    'Rondalog usa la cámara para fotografiar los ítems inspeccionados y los hallazgos.',
  NSPhotoLibraryUsageDescription:
    'Rondalog adjunta las fotos que usted elija a los ítems inspeccionados y a los hallazgos.',
  NSLocalNetworkUsageDescription:
    'Rondalog se conecta al servidor de su equipo cuando este se encuentra en la red de la planta.',
};
