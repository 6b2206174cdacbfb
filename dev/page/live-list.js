const REFRESH_INTERVAL_MS = 1000;
const MAX_ITEM_COUNT = 8;

/** Keeps the list element `listId` filled from the JSON array at `url`. `describeItem` returns `[title, detail]`. */
export function showLiveList(listId, url, describeItem) {
  let shownJson = '';

  async function refreshList() {
    const json = await (await fetch(url)).text();
    // Redrawing an unchanged list would clear the selection of someone who is copying a code.
    if (json === shownJson) return;
    shownJson = json;
    const elements = JSON.parse(json)
      .slice(0, MAX_ITEM_COUNT)
      .map((item) => {
        const [title, detail] = describeItem(item);
        const element = document.createElement('li');
        element.append(Object.assign(document.createElement('strong'), { textContent: title }), detail);
        return element;
      });
    document.getElementById(listId).replaceChildren(...elements);
  }

  void refreshList();
  setInterval(refreshList, REFRESH_INTERVAL_MS);
}
