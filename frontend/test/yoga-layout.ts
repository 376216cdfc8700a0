import { StyleSheet, type LayoutRectangle } from 'react-native';
import type { ReactTestRendererJSON } from 'react-test-renderer';
import { loadYoga, type Config, type Node, type Yoga } from 'yoga-layout/load';

type HostElement = ReactTestRendererJSON;
type Size = Pick<LayoutRectangle, 'width' | 'height'>;

/** Inter's average character width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.52;
const EDGES = ['', 'Horizontal', 'Vertical', 'Top', 'Right', 'Bottom', 'Left'];
const VALUE_STYLES =
  'flex flexGrow flexShrink flexBasis width height minWidth minHeight maxWidth maxHeight aspectRatio'.split(
    ' ',
  );
/** Each style's setter, and the prefix of its constants. */
const ENUM_STYLES = {
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  position: ['setPositionType', 'POSITION_TYPE'],
  overflow: ['setOverflow', 'OVERFLOW'],
  display: ['setDisplay', 'DISPLAY'],
};
/** The style that `ScrollView` adds, which Jest's mock leaves out. */
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };

let yoga: Yoga;

export async function loadLayoutEngine() {
  yoga = await loadYoga();
}

export function getText(element: HostElement | string): string {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join('');
}

function getStyle({ type, props }: HostElement, parent?: HostElement) {
  if (type === 'RCTScrollView') {
    return StyleSheet.flatten([SCROLL_VIEW_STYLE, props.horizontal && { flexDirection: 'row' }, props.style]);
  }
  if (type === 'View' && parent?.type === 'RCTScrollView') {
    const { horizontal, contentContainerStyle } = parent.props;
    return StyleSheet.flatten([horizontal && { flexDirection: 'row' }, contentContainerStyle]);
  }
  return StyleSheet.flatten([props.style]);
}

function applyStyle(node: Node, style: Record<string, never>) {
  const isSet = (name: string) => style[name] !== undefined;
  for (const name of VALUE_STYLES.filter(isSet)) {
    node[`set${name[0].toUpperCase()}${name.slice(1)}`](style[name]);
  }
  for (const [name, [setter, prefix]] of Object.entries(ENUM_STYLES)) {
    if (isSet(name)) node[setter](yoga[`${prefix}_${style[name]}`.replace('-', '_').toUpperCase()]);
  }
  for (const suffix of EDGES) {
    const edge = yoga[`EDGE_${suffix.toUpperCase() || 'ALL'}`];
    node.setMargin(edge, style[`margin${suffix}`]);
    node.setPadding(edge, style[`padding${suffix}`]);
    node.setBorder(edge, style[`border${suffix}Width`]);
    node.setPosition(edge, style[suffix.toLowerCase() || 'inset']);
  }
  node.setGap(yoga.GUTTER_ROW, style.rowGap ?? style.gap);
  node.setGap(yoga.GUTTER_COLUMN, style.columnGap ?? style.gap);
}

function estimateTextSize(element: HostElement, maxWidth: number): Size {
  const { fontSize = 14, lineHeight = fontSize * 1.2 } = getStyle(element);
  const unwrappedWidth = Math.max(1, getText(element).length) * fontSize * CHARACTER_WIDTH_RATIO;
  const width = unwrappedWidth > maxWidth ? maxWidth : unwrappedWidth;
  return { width, height: Math.ceil(unwrappedWidth / Math.max(width + 1, fontSize)) * lineHeight };
}

function buildNode(
  element: HostElement,
  config: Config,
  nodes: Map<HostElement, Node>,
  parent?: HostElement,
) {
  const node = yoga.Node.create(config);
  nodes.set(element, node);
  applyStyle(node, getStyle(element, parent));
  if (element.type === 'Text' || element.type === 'TextInput') {
    node.setMeasureFunc((maxWidth) => estimateTextSize(element, maxWidth));
  } else if (element.type !== 'MapView' && element.props.testID !== 'covered-screen') {
    for (const child of element.children ?? []) {
      if (typeof child === 'string') throw new Error(`Text "${child}" is outside a Text component`);
      node.insertChild(buildNode(child, config, nodes, element), node.getChildCount());
    }
  }
  return node;
}

/**
 * Lays `root` out as React Native does, with estimated text sizes. With `hasLegacyStretch`, as on a device, a
 * growing child expands a parent without a size to all available space. A browser does not do that.
 */
export function calculateLayout(
  root: HostElement,
  { width, height }: Size,
  { hasLegacyStretch = true } = {},
) {
  const config = yoga.Config.create();
  config.setErrata(hasLegacyStretch ? yoga.ERRATA_ALL : yoga.ERRATA_CLASSIC);
  const nodes = new Map<HostElement, Node>();
  const rootNode = buildNode(root, config, nodes);
  rootNode.calculateLayout(width, height);

  const layouts = new Map<HostElement, LayoutRectangle>();
  for (const [element, node] of nodes) {
    const layout = node.getComputedLayout();
    layouts.set(element, { x: layout.left, y: layout.top, width: layout.width, height: layout.height });
  }
  rootNode.freeRecursive();
  config.free();
  return layouts;
}
