// iOS shows these in its permission prompts. Prebuild does not escape straight double quotes.
export const permissions = {
  camera: 'PageFerry uses the camera to photograph your documents and turn them into PDFs.',
  localNetwork: 'PageFerry lets a browser on your Wi-Fi network download the PDFs that you share.',
};
