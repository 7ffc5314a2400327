// Helpers for editing the graph in an ONNX file.
const { create, fromBinary, toBinary } = require('@bufbuild/protobuf');
const onnx = require('onnx-buf');

const AttributeType = onnx.AttributeProto_AttributeType;

/** Returns the ONNX file `modelBytes` after `mutateGraph` has changed its GraphProto. */
function editGraph(modelBytes, mutateGraph) {
  const model = fromBinary(onnx.ModelProtoSchema, modelBytes);
  mutateGraph(model.graph);
  return toBinary(onnx.ModelProtoSchema, model);
}

/** In `attributes`, a bigint becomes an integer attribute and a number a float attribute. */
function createNode(opType, inputNames, outputName, attributes = {}) {
  const attribute = Object.entries(attributes).map(([name, value]) =>
    typeof value === 'bigint'
      ? { name, type: AttributeType.INT, i: value }
      : { name, type: AttributeType.FLOAT, f: value },
  );
  return create(onnx.NodeProtoSchema, {
    opType,
    input: inputNames,
    output: [outputName],
    attribute,
  });
}

function createConstantNode(outputName, tensor) {
  const attribute = [{ name: 'value', type: AttributeType.TENSOR, t: tensor }];
  return create(onnx.NodeProtoSchema, { opType: 'Constant', output: [outputName], attribute });
}

function createFloatVectorNode(outputName, floatData) {
  const dataType = onnx.TensorProto_DataType.FLOAT;
  return createConstantNode(outputName, { dataType, dims: [BigInt(floatData.length)], floatData });
}

function createIntegerNode(outputName, value) {
  const dataType = onnx.TensorProto_DataType.INT64;
  return createConstantNode(outputName, { dataType, int64Data: [BigInt(value)] });
}

const createOutput = (name) => create(onnx.ValueInfoProtoSchema, { name });

module.exports = { createFloatVectorNode, createIntegerNode, createNode, createOutput, editGraph };
