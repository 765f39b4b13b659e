// A TFLite model is a FlatBuffer. These are the places of the fields in the tables of its schema.
const MODEL = { subgraphs: 2 };
const SUBGRAPH = { tensors: 0, outputs: 2, operators: 3 };
const TENSOR = { shape: 0 };
const OPERATOR = { inputs: 1, outputs: 2 };

const MASK_SHAPE = "1,256,256,1";

const LITTLE_ENDIAN = true;

function intAt(model: DataView, place: number): number {
  return model.getInt32(place, LITTLE_ENDIAN);
}

/** Where a table's vector starts: its length comes first, then four bytes an element. */
function vectorAt(model: DataView, table: number, field: number): number {
  const pointer =
    table + model.getUint16(table - intAt(model, table) + 4 + 2 * field, LITTLE_ENDIAN);
  return pointer + intAt(model, pointer);
}

function slotAt(vector: number, index: number): number {
  return vector + 4 * (index + 1);
}

function readNumbers(model: DataView, table: number, field: number): number[] {
  const vector = vectorAt(model, table, field);
  return Array.from({ length: intAt(model, vector) }, (_, index) =>
    intAt(model, slotAt(vector, index)),
  );
}

function readTables(model: DataView, table: number, field: number): number[] {
  const vector = vectorAt(model, table, field);
  return readNumbers(model, table, field).map((offset, index) => slotAt(vector, index) + offset);
}

function overwrite(model: DataView, vector: number, numbers: number[]): void {
  model.setInt32(vector, numbers.length, LITTLE_ENDIAN);
  numbers.forEach((number, index) => model.setInt32(slotAt(vector, index), number, LITTLE_ENDIAN));
}

/** The landmark model without the layers that only draw its silhouette mask, which nothing reads. */
export function withoutMask(original: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(original);
  const model = new DataView(bytes.buffer);
  const graph = readTables(model, intAt(model, 0), MODEL.subgraphs)[0]!;
  const tensors = readTables(model, graph, SUBGRAPH.tensors);
  const outputs = readNumbers(model, graph, SUBGRAPH.outputs).filter(
    (tensor) => readNumbers(model, tensors[tensor]!, TENSOR.shape).join() !== MASK_SHAPE,
  );

  const needed = new Set(outputs);
  const kept: number[] = [];
  for (const operator of readTables(model, graph, SUBGRAPH.operators).reverse()) {
    if (!readNumbers(model, operator, OPERATOR.outputs).some((tensor) => needed.has(tensor)))
      continue;
    for (const tensor of readNumbers(model, operator, OPERATOR.inputs)) needed.add(tensor);
    kept.unshift(operator);
  }

  const operators = vectorAt(model, graph, SUBGRAPH.operators);
  overwrite(
    model,
    operators,
    kept.map((operator, index) => operator - slotAt(operators, index)),
  );
  overwrite(model, vectorAt(model, graph, SUBGRAPH.outputs), outputs);
  return bytes;
}
