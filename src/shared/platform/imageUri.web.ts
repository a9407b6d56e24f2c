import { useEffect, useState } from 'react';

export function useImageUri(blob: Blob | undefined): string | undefined {
  const [made, setMade] = useState<{ blob: Blob; uri: string }>();
  useEffect(() => {
    if (!blob) return undefined;
    const uri = URL.createObjectURL(blob);
    setMade({ blob, uri });
    return () => URL.revokeObjectURL(uri);
  }, [blob]);
  return made?.blob === blob ? made?.uri : undefined;
}
