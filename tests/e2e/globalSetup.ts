export { exportPreview as default } from '@scripts/preview/previewSite';
