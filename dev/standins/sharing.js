/** Downloads the file, since a desktop browser has no share sheet. */
export const sharing = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
