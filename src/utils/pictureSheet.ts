// A page to print that is one picture.

export function pictureSheet(dataUrl: string): string {
  const style = `
    @page { margin: 12mm }
    img { display: block; margin: auto; max-width: 100%; height: 240mm; object-fit: contain }`;
  return `<!doctype html><style>${style}</style><img alt="" src="${dataUrl}">`;
}
