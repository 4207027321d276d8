/** Stands in for the share sheet by downloading the image. */
export const share = {
  async shareImage({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
