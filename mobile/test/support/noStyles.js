// Stands in for stylesheets, which only Metro can read.
export {};
