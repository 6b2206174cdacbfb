import { STACK_ROUTES, TABS } from '../../../src/app/navigation/registry';
import { TABLE_NAMES } from '../../../src/domain/records/registry';

/** The table of a route's `:id`, where the first segment of its path is not the start of that table's name. */
const ID_TABLES = {};

function findIdTable(routeName, path) {
  const [firstSegment] = path.replaceAll('-', '_').split('/');
  const table = ID_TABLES[routeName] ?? TABLE_NAMES.find((tableName) => tableName.startsWith(firstSegment));
  if (!table) throw new Error(`No table matches the path "${path}". Add the route ${routeName} to ID_TABLES.`);
  return table;
}

/** One case per route, and for a form a second one that edits an existing record. */
export const ROUTE_CASES = [...TABS.map((tab) => [tab.name, tab]), ...Object.entries(STACK_ROUTES)].flatMap(
  ([name, { path, editsTable, screen: component }]) => {
    if (/:id\b/.test(path)) return [{ name, path, component, idTable: editsTable ?? findIdTable(name, path) }];
    return [
      { name, path, component },
      ...(editsTable ? [{ name: `${name} with a record`, path, component, idTable: editsTable }] : []),
    ];
  },
);

/** Fills the placeholders of `path` from `params`, and puts the other params in the query string. */
export function buildLinkPath(path, params) {
  const query = new URLSearchParams(params);
  const filledPath = path.replace(/:(\w+)\??/g, (_placeholder, name) => {
    if (!query.has(name)) throw new Error(`The path "${path}" needs the param ${name}.`);
    query.delete(name);
    return params[name];
  });
  return `${filledPath}?${query}`;
}
