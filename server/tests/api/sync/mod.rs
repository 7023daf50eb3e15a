mod concurrency;
mod cursors;
mod limits;
mod merging;
mod pulling;
mod tombstones;
mod validation;
