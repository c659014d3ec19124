export function getElement(id: 'container' | 'pages' | 'resources'): HTMLDivElement {
  return document.getElementById(id) as HTMLDivElement;
}
