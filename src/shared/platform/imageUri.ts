import { useEffect, useState } from 'react';

/** An address under which `Image` shows these bytes without writing them to disk. */
export function useImageUri(blob: Blob | undefined): string | undefined {
  const [read, setRead] = useState<{ blob: Blob; uri: string }>();
  useEffect(() => {
    if (!blob) return undefined;
    const reader = new FileReader();
    reader.onload = () => setRead({ blob, uri: String(reader.result) });
    reader.readAsDataURL(blob);
    return () => reader.abort();
  }, [blob]);
  return read?.blob === blob ? read?.uri : undefined;
}
