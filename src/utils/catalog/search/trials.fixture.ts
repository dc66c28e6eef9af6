/**
 * Model-labelled trials with invented brands. In each line a product's name is followed by queries, after `|`,
 * for which it is the best answer of all these. Lines without queries are there to mislead.
 */
export const TRIALS = `
2 in. x 4 in. x 8 ft. Kiln-Dried Whitewood Stud | 2x4x8 | 2 by 4 stud | 2*4 studs
2 in. x 6 in. x 10 ft. Pressure-Treated Pine Lumber | 2x6 treated lumber | 2x6x10 | pt 2x6
4 in. x 4 in. x 96 in. Cedar Fence Post | 4x4x8 | 4x4 post | ceder fence posts
3/4 in. x 4 ft. x 8 ft. Sanded Birch Plywood | 3/4" plywood | plywood 3/4 4x8 | 4x8 3/4 plywod | ¾ plywood
1/2 in. x 4 ft. x 8 ft. Sheathing Plywood | 1/2 inch plywood | plywood 1/2in | .5 plywood
1/2 in. x 48 in. x 96 in. Lightweight Gypsum Board | 4x8 sheetrock | drywall 1/2 | sheet rock | sheetrok
3/16 in. x 4 ft. x 8 ft. White Beadboard Panel | 4x8bead board paneling | beadbord
Norvale 1-1/2 in. x 10 ft. PVC Schedule 40 Pipe | 1 1/2 pvc pipe | 1.5 inch pvc pipe | 1-1/2pvc pipe
Norvale 1/2 in. x 10 ft. PVC Schedule 40 Pipe | 1/2 pvc pipe | half inch pvc pipe
Norvale 1-1/2 in. PVC 90-Degree Elbow | pvc 90 | 90 degree elbo
Norvale 1-1/4 in. Plastic P-Trap | ptrap | p trap
Norvale Ratcheting PVC Pipe Cutter | pipe cutter
Voltway 250 ft. 12/2 Solid Copper Building Wire | 12/2 wire | 12-2 wire 250'
Voltway 250 ft. 14/2 Solid Copper Building Wire | 14 2 wire
Voltway 15 Amp Self-Test GFCI Receptacle, White | gfi outlet | 15amp gfci | gfci recepticle
Voltway 6-Outlet Surge Protector with 4 ft. Cord | surge protecter | 6 outlet power strip
Voltway 50 ft. 12-Gauge Outdoor Extension Cord | 50 foot extention cord | 12 guage cord | 50ft cord
Voltway 60W Equivalent Soft White (2700K) A19 Dimmable LED Light Bulb (4-Pack) | 60 watt bulbs | lightbulb | led a19
Voltway 6 in. LED Recessed Light with White Trim | can lights | 6" recesed lighting
Breezemark 52 in. Brushed Nickel Ceiling Fan with Light Kit | ceiling fan | celing fans | breeze mark 52" fan
Breezemark Ceiling Fan Remote Control | remote for ceiling fan | fan remote
Breezemark 12 in. Downrod for Ceiling Fans | down rod | ceiling fan downrod
Coolhaven 8,000 BTU Window Air Conditioner with Remote | 8000 btu | window ac | a/c unit | air conditionar | airconditioner
Coolhaven 12,000 BTU Portable Air Conditioner | 12000btu air conditioner | portable ac
Coolhaven Window Air Conditioner Support Bracket | ac bracket
Coolhaven 25.4 cu. ft. French Door Refrigerator in Stainless Steel | fridge | refridgerator | 25 cu ft refrigerator | frigerator | fridg
Coolhaven Water Filter for French Door Refrigerators | fridge filter | refrigerator water filters
Coolhaven 29.9 in. Gas Range with Convection Oven in Black | 30 inch gas stove | gas range
Coolhaven 1.7 cu. ft. Over the Range Microwave in White | otr microwave | microwave over stove | micro wave
Coolhaven Front Control Dishwasher in Stainless Steel | dish washer | dishwaser | stainles dishwasher
Coolhaven 4.3 cu. ft. Top Load Washer in White | washing machine | topload washer
Coolhaven 40 Gal. Tall Natural Gas Water Heater | 40 gallon water heater | hot water tank 40gal | waterheater gas
Coolhaven 50 Gal. Electric Water Heater | 50 gallon hot water heater
Coolhaven 24 in. Aluminum Water Heater Drain Pan | water heater pan
Torqline 18-Volt Lithium-Ion Cordless Drill/Driver Kit | 18v drill | torkline drill | battery powered drill
Torqline 18-Volt Lithium-Ion Battery for Cordless Drills | 18v battery | torqline batteries
Torqline Titanium Drill Bit Set (21-Piece) | drill bits | drillbit
Torqline 12 Amp Reciprocating Saw | sawzall | recipricating saw
Torqline 7-1/4 in. Circular Saw | skill saw | cirular saw
Torqline 7-1/4 in. 24-Tooth Circular Saw Blade | 7 1/4 saw blade | circular saw blades
Torqline 3,100 PSI Gas Pressure Washer | power washer | presure washer | 3100psi
Torqline 25 ft. Hose for Gas Pressure Washers | pressure washer hose | hose for power washer
Torqline 40-Volt Cordless String Trimmer | weed eater | weedwacker | weed wackers | weedeter
Torqline 21 in. Self-Propelled Gas Lawn Mower | lawnmower | gas mowe | selfpropelled mower
Torqline 21 in. Mulching Blade for Lawn Mowers | mower blades
Torqline 12 Gal. Wet/Dry Vacuum | shop vac | wet dry vaccum | shopvac
Torqline 18-Gauge Brad Nailer | nail gun | 18 ga nailer
Aquello Single-Handle Pull-Down Kitchen Faucet in Chrome | kitchen facet | one handle kitchen faucets | pulldown fawcet
Aquello 4 in. Centerset 2-Handle Bathroom Faucet in Bronze | two handle bath faucet | lavatory faucet
Aquello 5-Spray Handheld Showerhead in Chrome | shower head | hand held shower heads
Aquello 2-Piece 1.28 GPF Elongated Toilet in White | toilet | toliet | tolet elongated
Aquello Elongated Slow-Close Toilet Seat in White | toilet seats
Aquello 36-1/2 in. W x 19 in. D Vanity in Espresso with Marble Top | 36 inch vanity | expresso vanities
Aquello 1/2 HP Continuous Feed Garbage Disposal | disposer | garbage disposle 1/2hp
Aquello 5 ft. Acrylic Walk-In Bathtub | walkin tub | 60 inch bath tub
Hueford 5 gal. White Flat Exterior Paint | 5 gallon exterior paint | outside paint
Hueford 1 gal. White Eggshell Interior Paint | 1gal interior paint | egg shell paint
Hueford 9 in. Paint Roller Cover (3-Pack) | paint rollers
Hueford 10.1 oz. Clear Silicone Caulk | silicon caulking | clear calk
Gripwell #8 x 1-1/4 in. Zinc Wood Screws (100-Pack) | #8 wood screw 1 1/4 | woodscrews
Gripwell 8 in. Nylon Cable Ties (100-Pack) | zip ties | zipties
Gripwell 6 ft. Steel T-Post | tpost | steele t post
Gripwell 5-Shelf Steel Shelving Unit | steel shelves | shelfs
Gripwell Retractable Utility Knife | box cutter | utility knives
Gripwell 4 ft. x 50 ft. Galvanized Poultry Netting | chicken wire
Printa LX-4410DN Mono Laser Printer | lx4410dn | LX-4410 | lx 4410 | laser printer
Printa TN-4410 Black Toner Cartridge for LX-4410DN Laser Printers | tn4410 | toner for lx-4410dn
文达 A4 复印纸 70g 500张/包 | A4打印纸 | 复印纸70克 | a4纸 | fuyinzhi a4 | fu yin zhi a4 | a4fyz | a4 dayinzhi | Ａ４复印纸
文达 A3 复印纸 80g 500张/包 | a3复印纸 | 80克打印纸
文达 S01 按动中性笔 0.5mm 黑色 12支/盒 | 黑色中性笔 | 签字笔 黑 | heise zhongxingbi | s01 黑色
文达 S01 按动中性笔 0.5mm 蓝色 12支/盒 | 中性笔蓝色 | lanse zxb
文达 中性笔芯 0.5mm 黑色 20支/盒 | 笔芯 | bixin
文达 12号省力订书机 | 订书机 | 订书器 | dingshuji | dsj | dingshuj | 钉书机 | wendadingshuji
文达 12号订书钉 1000枚/盒 | 订书钉 | dsd
印捷 M126a 黑白激光打印机 | 打印机 | dyj | m126a | 激光dayinji
印捷 88A 硒鼓 适用M126a激光打印机 | 硒鼓 | xigu | m126a硒鼓
安固 N95口罩 独立包装 30只/盒 | 口罩 | n95 | kouzhao
安固 5米钢卷尺 | 卷尺 5m | juanchi
安固 十字螺丝刀 6*150mm | 起子 | 螺丝刀6x150 | luosidao
安固 6位插座 3米 | 插排 | 插线板3米
山城 重庆火锅底料 500克 | chongqing | 火锅底料500g | hgdl
云岭 特级绿茶礼盒 250g | lvcha | 绿茶 | 茶
`
  .trim()
  .split('\n')
  .map((line) => {
    const [name, ...queries] = line.split(' | ')
    return { name: name!, queries }
  })
