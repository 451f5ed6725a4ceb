// A page to print that is one picture.

export function pictureSheet(dataUrl: string): string {
  const style = 'display: block; margin: auto; max-width: 100%; height: 240mm; object-fit: contain';
  return `<!doctype html><body style="margin: 0"><img alt="" style="${style}" src="${dataUrl}">`;
}
