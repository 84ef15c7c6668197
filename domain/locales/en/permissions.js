// The reasons that iOS shows in its permission prompts (see mobile/app.config.js).
export default {
  NSCameraUsageDescription: 'Rondalog uses the camera to photograph checklist items and findings.',
  NSPhotoLibraryUsageDescription:
    'Rondalog attaches the photos you choose to checklist items and findings.',
  NSLocalNetworkUsageDescription:
    'Rondalog connects to your team’s server when it is on the plant network.',
};
