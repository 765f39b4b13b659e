// A TFLite model is a FlatBuffer. These are the places of the fields in the tables of its schema.
const MODEL = { subgraphs: 2 };
const SUBGRAPH = { tensors: 0, outputs: 2, operators: 3 };
const TENSOR = { shape: 0 };
const OPERATOR = { inputs: 1, outputs: 2 };

const MASK_SHAPE = "1,256,256,1";

/** Where a table's vector starts: its length comes first, then four bytes an element. */
function vectorAt(model: Buffer, table: number, field: number): number {
  const pointer = table + model.readUInt16LE(table - model.readInt32LE(table) + 4 + 2 * field);
  return pointer + model.readInt32LE(pointer);
}

function slotAt(vector: number, index: number): number {
  return vector + 4 * (index + 1);
}

function readNumbers(model: Buffer, table: number, field: number): number[] {
  const vector = vectorAt(model, table, field);
  return Array.from({ length: model.readInt32LE(vector) }, (_, index) =>
    model.readInt32LE(slotAt(vector, index)),
  );
}

function readTables(model: Buffer, table: number, field: number): number[] {
  const vector = vectorAt(model, table, field);
  return readNumbers(model, table, field).map((offset, index) => slotAt(vector, index) + offset);
}

function overwrite(model: Buffer, vector: number, numbers: number[]): void {
  model.writeInt32LE(numbers.length, vector);
  numbers.forEach((number, index) => model.writeInt32LE(number, slotAt(vector, index)));
}

/** The landmark model without the layers that only draw its silhouette mask, which nothing reads. */
export function withoutMask(original: Buffer): Buffer {
  const model = Buffer.from(original);
  const graph = readTables(model, model.readInt32LE(0), MODEL.subgraphs)[0]!;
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
  return model;
}
