// Each tab has its own sessionStorage, so three tabs can be three people.
export const readSecret = async (key) => sessionStorage.getItem(key);
export const writeSecret = async (key, value) => sessionStorage.setItem(key, value);
export const deleteSecret = async (key) => sessionStorage.removeItem(key);
