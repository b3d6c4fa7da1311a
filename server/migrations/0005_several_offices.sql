-- An employee's one office, or none, becomes a list.
ALTER TABLE employees ALTER COLUMN approves_as SET DATA TYPE text[] USING array_remove(ARRAY[approves_as], NULL);
