import { StyleSheet } from 'react-native';

const TEXT_HOST_TYPES = ['Text', 'TextInput'];
const CSS_ONLY_VALUE = /^(fixed|sticky|grid|block|inline.*|(fit|min|max)-content|calc\(.*|[\d.]+(px|r?em|vh|vw))$/;

/** Describes each part of a `screen.toJSON()` tree that a browser accepts and the native renderer does not. */
export function listBrowserOnlyUsages(node, parentType = 'root') {
  if (Array.isArray(node)) return node.flatMap((child) => listBrowserOnlyUsages(child, parentType));
  if (typeof node === 'string')
    return TEXT_HOST_TYPES.includes(parentType) ? [] : [`String "${node}" directly inside <${parentType}>`];
  const cssOnlyStyles = Object.entries(StyleSheet.flatten(node.props.style) ?? {}).filter(
    ([, value]) => typeof value === 'string' && CSS_ONLY_VALUE.test(value),
  );
  return [
    ...(/^[a-z]/.test(node.type) ? [`DOM element <${node.type}>`] : []),
    ...cssOnlyStyles.map(([name, value]) => `Style ${name}: ${value} on <${node.type}>`),
    ...listBrowserOnlyUsages(node.children ?? [], node.type),
  ];
}
