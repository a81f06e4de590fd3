export function ICloudCopySync(): null {
  return null;
}
