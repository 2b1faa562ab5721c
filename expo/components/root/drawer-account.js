export function DrawerAccount() {
    return null;
}
