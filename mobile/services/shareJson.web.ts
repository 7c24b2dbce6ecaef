let address: string | undefined;

export function removeSharedFile(): void {
  if (address) URL.revokeObjectURL(address);
}

/** Downloads it. */
export async function shareJson(name: string, text: string): Promise<void> {
  removeSharedFile();
  address = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: address, download: name }).click();
}
