const NONE = [];

export function selectLiveReports() {
    return NONE;
}
