import { BlockTotals } from "../../src/components/compile/BlockTotals.js";
import { CompileAlerts } from "../../src/components/compile/CompileAlerts.js";
import { ChildCounts } from "../../src/components/home/ChildCounts.js";
import { Dashboard } from "../../src/components/home/Dashboard.js";
import { Button } from "../../src/components/ui/Button.js";
import { Card } from "../../src/components/ui/Card.js";
import { Loaded } from "../../src/components/ui/Loaded.js";
import { Notice } from "../../src/components/ui/Notice.js";
import { ROUTES } from "../../src/config/routes.js";
import { useServices } from "../../src/hooks/useApp.js";
import { useGo } from "../../src/hooks/useGo.js";
import { useImport } from "../../src/hooks/useImport.js";
import { useRead } from "../../src/hooks/useRead.js";

const BLOCKS_SHOWN = 8;

function Overview({ overview }) {
  const go = useGo();
  const { totals, blocks, files } = overview;
  return (
    <>
      <CompileAlerts overview={overview} />
      {files === 0 && (
        <Notice hue="slate" icon="documents" text="No files yet — tap Import CSV files." />
      )}
      <ChildCounts totals={totals} />
      {blocks.length > 0 && (
        <Card title="By block">
          {blocks.slice(0, BLOCKS_SHOWN).map((block) => (
            <BlockTotals key={block.blockKey} block={block} />
          ))}
          {blocks.length > BLOCKS_SHOWN && (
            <Button
              kind="quiet"
              label={`All ${blocks.length} blocks`}
              onPress={() => go.to(ROUTES.blocks)}
            />
          )}
        </Card>
      )}
    </>
  );
}

export default function Compile() {
  const query = useRead(useServices().compile.overview);
  const importFiles = useImport();
  return (
    <Dashboard
      action={<Button grow icon="download" label="Import CSV files" onPress={importFiles} />}
    >
      <Loaded query={query}>{(overview) => <Overview overview={overview} />}</Loaded>
    </Dashboard>
  );
}
