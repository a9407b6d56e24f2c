declare module 'virtual:icon-paths' {
  const paths: Partial<Record<string, string>>;
  export default paths;
}

declare module 'react-native-web' {
  export function unstable_createElement(
    tag: string,
    props: object,
  ): import('react').ReactElement;
}
