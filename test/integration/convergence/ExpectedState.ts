/** The value that each client wrote last. After a conflict, either may win. */
type LastValues = Map<number, unknown>;

interface ExpectedRow {
  isDeleted: boolean;
  /** The values at creation; two clients that receive one weigh-in may assign it differently. */
  initialValues: Record<string, unknown>[];
  lastValuesByField: Map<string, LastValues>;
}

interface Assignment {
  clientIndex: number;
  profileId: string;
}

/** What users did to the rows of one table, recorded without any of the app's sync code. */
class ExpectedTable {
  readonly rows = new Map<string, ExpectedRow>();

  recordCreation(id: string, values: Record<string, unknown>) {
    const row = this.rows.get(id) ?? {
      isDeleted: false,
      initialValues: [],
      lastValuesByField: new Map(),
    };
    row.initialValues.push(values);
    this.rows.set(id, row);
  }

  recordEdit(id: string, clientIndex: number, fieldName: string, value: unknown) {
    const { lastValuesByField } = this.rows.get(id);
    const lastValues = lastValuesByField.get(fieldName) ?? new Map();
    lastValuesByField.set(fieldName, lastValues.set(clientIndex, value));
  }

  recordDeletion(id: string) {
    this.rows.get(id).isDeleted = true;
  }

  listUndeletedIds() {
    return [...this.rows].filter(([, row]) => !row.isDeleted).map(([id]) => id);
  }

  listAllowedValues(id: string, fieldName: string) {
    const { initialValues, lastValuesByField } = this.rows.get(id);
    const lastValues = lastValuesByField.get(fieldName);
    return lastValues ? [...lastValues.values()] : initialValues.map((values) => values[fieldName]);
  }
}

export class ExpectedState {
  readonly profiles = new ExpectedTable();
  readonly measurements = new ExpectedTable();
  readonly goals = new ExpectedTable();
  readonly profileDeletions: Assignment[] = [];
  private readonly assignmentsById = new Map<string, Assignment[]>();

  recordAssignment(measurementId: string, assignment: Assignment) {
    const assignments = this.assignmentsById.get(measurementId) ?? [];
    this.assignmentsById.set(measurementId, [...assignments, assignment]);
  }

  /**
   * Returns true if a profile's deletion cascades to the measurement in some order of requests.
   * It cannot if the deleting client alone assigned the measurement and moved it out first.
   */
  mayBeCascaded(measurementId: string) {
    const assignments = this.assignmentsById.get(measurementId);
    return this.profileDeletions.some((deletion) => {
      const wasInProfile = assignments.some(({ profileId }) => profileId === deletion.profileId);
      const wasMovedOutFirst =
        assignments.every(({ clientIndex }) => clientIndex === deletion.clientIndex) &&
        assignments.at(-1).profileId !== deletion.profileId;
      return wasInProfile && !wasMovedOutFirst;
    });
  }
}
