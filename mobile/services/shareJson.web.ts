let address: string | undefined;

export async function removeSharedFile(): Promise<void> {
  if (address) URL.revokeObjectURL(address);
}

/** Downloads it. */
export async function shareJson(name: string, text: string): Promise<void> {
  await removeSharedFile();
  address = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: address, download: name }).click();
}
