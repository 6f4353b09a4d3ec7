words:
  清掃:
    - cleaning (as a job) | pembersihan | သန့်ရှင်းရေး လုပ်ငန်း
    - ただいま トイレ の 清掃[せいそう] を 行[おこな]って おります。: The toilets are being cleaned at present.
  ちり:
    - speck of dust | debu halus | ဖုန်မှုန့်
    - 床[ゆか] には ちり 一[ひと]つ 落[お]ちて いない。: There is not a speck of dust on the floor.
  つるす:
    - to hang up | menggantung | တွဲလောင်းချိတ်သည်
    - 柿[かき] を ひも で 窓[まど] の 外[そと] に つるす。: We hang persimmons on a string outside the window.
  ぴかぴか:
    - sparkling | mengilap | ပြောင်လက်သော
    - 鍋[なべ] を ぴかぴか に 磨[みが]いた。: I polished the pot until it sparkled.
  かび:
    - mould | jamur (kapang) | မှို
    - 風呂[ふろ] の 壁[かべ] に 黒[くろ]い かび が 生[は]えた。: Black mould has grown on the bathroom wall.
  湿気:
    - damp; moisture | kelembapan | စိုထိုင်းမှု
    - 梅雨[つゆ] は 湿気[しっけ] が 多[おお]くて、 服[ふく] が 乾[かわ]かない。: The rainy season is so damp that clothes do not dry.
  乾燥:
    - dryness; drying | kekeringan; pengeringan | ခြောက်သွေ့ခြင်း
    - 冬[ふゆ] は 空気[くうき] が 乾燥[かんそう]して、 のど が 痛[いた]く なる。: In winter the air is dry and my throat gets sore.
  散らかる:
    - to be untidy | berantakan | ရှုပ်ပွနေသည်
    - 部屋[へや] が 散[ち]らかって いて、 客[きゃく] を 呼[よ]べない。: My room is too untidy to invite anyone.
  電球:
    - light bulb | bohlam | မီးလုံး
    - 玄関[げんかん] の 電球[でんきゅう] が 切[き]れて、 真[ま]っ暗[くら] だ。: The bulb in the entrance has gone, and it is pitch dark.
  こまめ:
    - little and often | rajin dan sering | မကြာခဏ ဂရုတစိုက်
    - 使[つか]わない 電気[でんき] は こまめ に 消[け]そう。: Let's make a habit of switching off lights we are not using.
  隙間:
    - narrow gap | celah | ကြားပေါက်
    - 窓[まど] の 隙間[すきま] から 冷[つめ]たい 風[かぜ] が 入[はい]る。: Cold air comes in through a gap in the window.
  蛍光灯:
    - fluorescent light | lampu neon | မီးချောင်း
    - 天井[てんじょう] の 長[なが]い 蛍光灯[けいこうとう] を 取[と]り替[か]えた。: I replaced the long fluorescent tube on the ceiling.
  水滴:
    - water droplet | tetesan air | ရေစက်
    - 寒[さむ]い 朝[あさ] は 窓[まど] に 水滴[すいてき] が できる。: On cold mornings droplets form on the window.
  さびる:
    - to rust | berkarat | သံချေးတက်သည်
    - 雨[あめ] に ぬれて、 自転車[じてんしゃ] が さびた。: The bicycle rusted in the rain.
  蛇口:
    - tap | keran | ရေပိုက်ခေါင်း
    - 蛇口[じゃぐち] を 閉[し]めて も、 水[みず] が 止[と]まらない。: The water will not stop even when I turn off the tap.
  清らか:
    - pure and clear | jernih; suci | ကြည်လင် သန့်စင်သော
    - 山[やま] から 清[きよ]らか な 水[みず] が 流[なが]れて くる。: Pure, clear water flows down from the mountain.
  排水:
    - drainage | pembuangan air | ရေနုတ်ခြင်း
    - 髪[かみ] の 毛[け] が 詰[つ]まって、 風呂[ふろ] の 排水[はいすい] が 悪[わる]い。: The bath is clogged with hair and drains badly.
  換気:
    - ventilation | pergantian udara | လေဝင်လေထွက် လုပ်ခြင်း
    - 窓[まど] を 開[あ]けて、 部屋[へや] を 換気[かんき]する。: Open the window and air the room.
  こする:
    - to scrub; to rub | menggosok | ပွတ်တိုက်သည်
    - ブラシ で 強[つよ]く こする と、 汚[よご]れ が 落[お]ちた。: The dirt came off when I scrubbed hard with a brush.
  修繕:
    - repair (of buildings) | perbaikan bangunan | ပြုပြင်မွမ်းမံခြင်း
    - 古[ふる]い アパート の 屋根[やね] を 修繕[しゅうぜん]する。: They are repairing the roof of the old block of flats.
  改造:
    - conversion; remodelling | modifikasi | ပုံစံပြောင်း ပြင်ဆင်ခြင်း
    - 倉庫[そうこ] を 改造[かいぞう]して、 カフェ に した。: They converted the warehouse into a café.
  ごちゃごちゃ:
    - in a jumble | campur aduk | ရောထွေး ရှုပ်ပွသော
    - 引[ひ]き出[だ]し の 中[なか] が ごちゃごちゃ で、 鍵[かぎ] が 見[み]つからない。: The drawer is such a jumble that I cannot find the key.
  裁縫:
    - sewing | jahit-menjahit | အပ်ချုပ်ခြင်း
    - 母[はは] は 裁縫[さいほう] が 得意[とくい] で、 服[ふく] も 自分[じぶん] で 作[つく]る。: My mother is good at sewing and makes her own clothes.
  衣類:
    - garments | pakaian | အဝတ်အစားများ
    - 夏[なつ] の 衣類[いるい] を 洗[あら]って、 箱[はこ] に しまう。: I wash my summer garments and put them away in a box.
  はがす:
    - to peel something off | mengelupas; melepas | ခွာသည်
    - 壁[かべ] から 古[ふる]い ポスター を はがした。: I peeled the old poster off the wall.
  手入れ:
    - upkeep; care | perawatan | ပြုစု ထိန်းသိမ်းခြင်း
    - 小野[おの] さん は 毎朝[まいあさ]、 庭[にわ] の 手入[てい]れ を する。: Mrs Ono tends her garden every morning.
  羊毛:
    - wool | wol | သိုးမွေး
    - 羊毛[ようもう] の セーター は お湯[ゆ] で 洗[あら]う と 縮[ちぢ]む。: A wool jumper shrinks if washed in hot water.
  真空:
    - vacuum | hampa udara | လေဟာနယ်
    - 袋[ふくろ] の 空気[くうき] を 抜[ぬ]いて、 真空[しんくう] に する。: Draw the air out of the bag to make a vacuum.
  処分:
    - disposal | pembuangan | စွန့်ပစ်ခြင်း
    - 引[ひ]っ越[こ]し の 前[まえ] に、 古[ふる]い 家具[かぐ] を 処分[しょぶん]した。: I got rid of my old furniture before moving.
  整頓:
    - putting in order | penataan rapi | သပ်ရပ်အောင် စီခြင်း
    - 道具[どうぐ] は 種類[しゅるい] で 分[わ]けて、 棚[たな] に 整頓[せいとん]する。: Sort the tools by type and arrange them neatly on the shelf.
  すすぐ:
    - to rinse | membilas | ရေကျင်းသည်
    - 泡[あわ] が なくなる まで、 皿[さら] を 水[みず] で すすぐ。: Rinse the plates until the suds are gone.
  毛皮:
    - fur | kulit berbulu | သားမွေးထည်
    - 祖母[そぼ] は 暖[あたた]かい 毛皮[けがわ] の コート を 持[も]って いる。: My grandmother has a warm fur coat.
  煙い:
    - smoky | berasap; pedih karena asap | မီးခိုးမွှန်သော
    - 魚[さかな] を 焼[や]いたら、 部屋[へや] が 煙[けむ]く なった。: The room got smoky when I grilled the fish.
  破片:
    - shard | pecahan | အကွဲစ
    - 割[わ]れた ガラス の 破片[はへん] で 指[ゆび] を 切[き]った。: I cut my finger on a shard of broken glass.
  筒:
    - tube | tabung | ကျည်တောက်; ပြွန်
    - カレンダー を 丸[まる]めて、 紙[かみ] の 筒[つつ] に 入[い]れる。: Roll up the calendar and put it in a cardboard tube.
  くっつける:
    - to stick together | menempelkan | ကပ်သည်; ပူးသည်
    - 割[わ]れた 皿[さら] を 接着剤[せっちゃくざい] で くっつけた。: I stuck the broken plate together with glue.
  栓:
    - plug; stopper | sumbat | အဆို့
    - 風呂[ふろ] の 栓[せん] を 抜[ぬ]いて、 お湯[ゆ] を 流[なが]す。: Pull out the bath plug and let the water drain.
  大掃除:
    - big clean-up | bersih-bersih besar | အကြီးစား သန့်ရှင်းရေး
    - 年末[ねんまつ] に 家族[かぞく] 全員[ぜんいん] で 大掃除[おおそうじ] を する。: At the year's end the whole family does a big clean.
  湿っぽい:
    - dampish | agak lembap | ထိုင်းမှိုင်းသော
    - 雨[あめ] が 続[つづ]いて、 布団[ふとん] が 湿[しめ]っぽい。: With all this rain, the futon feels damp.
  網戸:
    - insect screen | kasa jendela | ခြင်လုံဆန်ခါ တံခါး
    - 虫[むし] が 入[はい]る から、 網戸[あみど] を 閉[し]めて。: Close the screen, or insects will get in.
  雨戸:
    - storm shutter | penutup jendela luar | မိုးကာ တံခါး
    - 台風[たいふう] が 来[く]る 前[まえ] に 雨戸[あまど] を 閉[し]める。: We close the storm shutters before a typhoon comes.
  はがれる:
    - to come unstuck | terkelupas | ကွာကျသည်
    - 封筒[ふうとう] の 切手[きって] が ぬれて、 はがれた。: The stamp on the envelope got wet and came off.
  流し:
    - kitchen sink | bak cuci piring | ပန်းကန်ဆေး ဘေစင်
    - 汚[よご]れた 皿[さら] を 流[なが]し に 運[はこ]ぶ。: Carry the dirty plates to the sink.
  浴槽:
    - bathtub | bak berendam | ရေချိုးကန်
    - 浴槽[よくそう] に お湯[ゆ] を ためて、 ゆっくり 入[はい]る。: I fill the tub and take a long bath.
  四角:
    - square shape | segi empat | လေးထောင့်
    - タオル を きれい な 四角[しかく] に たたむ。: Fold the towel into a neat square.
  手洗い:
    - washing by hand; hand-washing | cuci dengan tangan; cuci tangan | လက်ဖြင့်လျှော်ခြင်း; လက်ဆေးခြင်း
    - この シャツ は 洗濯機[せんたくき] ではなく、 手洗[てあら]い に して ください。: Wash this shirt by hand, not in the machine.
  塞がる:
    - to be blocked | tertutup; terhalang | ပိတ်ဆို့နေသည်
    - 荷物[にもつ] で 出口[でぐち] が 塞[ふさ]がって いる。: The exit is blocked with luggage.
  紙くず:
    - waste paper | sampah kertas | စက္ကူစုတ်
    - 床[ゆか] の 紙[かみ]くず を 拾[ひろ]って 捨[す]てた。: I picked the waste paper off the floor and threw it away.
  のこぎり:
    - saw | gergaji | လွှ
    - 太[ふと]い 枝[えだ] を のこぎり で 切[き]る。: Cut the thick branch with a saw.
  金づち:
    - hammer | palu | တူ (သံရိုက်ရန်)
    - 金[かな]づち で 指[ゆび] を たたいて しまった。: I hit my finger with the hammer.
  粗い:
    - coarse | kasar (tekstur) | အသားကြမ်းသော; ကျဲသော
    - この 網[あみ] は 目[め] が 粗[あら]くて、 小[ちい]さな 虫[むし] が 通[とお]る。: This net is so coarse that small insects get through.
  くぎ:
    - nail (metal) | paku | သံချောင်း
    - 壁[かべ] に くぎ を 打[う]って、 絵[え] を 掛[か]けた。: I drove a nail into the wall and hung the picture.
  整う:
    - to be ready; to be in order | siap; tertata | အဆင်သင့် ဖြစ်သည်
    - 正月[しょうがつ] を 迎[むか]える 準備[じゅんび] が 整[ととの]った。: Everything is ready for the New Year.
  はしご:
    - ladder | tangga panjat | လှေကားရှင်
    - はしご を 掛[か]けて、 屋根[やね] に 上[あ]がる。: I put up a ladder and climb onto the roof.
  ペンキ:
    - house paint | cat | သုတ်ဆေး
    - ドア に 白[しろ]い ペンキ を 塗[ぬ]った。: I painted the door white.
  帯:
    - sash | sabuk kimono | ခါးစည်း
    - 着物[きもの] を 着[き]て、 帯[おび] を 締[し]める。: Put on the kimono and tie the sash.
  不潔:
    - unhygienic | jorok | ညစ်ပတ်သော
    - 不潔[ふけつ] な 手[て] で 傷[きず] に 触[さわ]らないで。: Don't touch the wound with dirty hands.
  散らす:
    - to scatter | menghamburkan | ကြဲဖြန့်သည်
    - 集[あつ]めた 葉[は] を 風[かぜ] が 散[ち]らした。: The wind scattered the leaves I had gathered.
  洗面所:
    - washroom | ruang wastafel | မျက်နှာသစ်ခန်း
    - 洗面所[せんめんじょ] で 歯[は] を 磨[みが]く。: I brush my teeth in the washroom.
  子猫:
    - kitten | anak kucing | ကြောင်ပေါက်စ
    - 生[う]まれた ばかり の 子猫[こねこ] が ミルク を 飲[の]んで いる。: The newborn kitten is drinking milk.
kanji:
  誌:
    - magazine | majalah | မဂ္ဂဇင်း
    - Her <ambition> is to see her <words> printed in a <magazine>.
  閉:
    - close | menutup | ပိတ်
    - Once the <talent> is inside, the theatre's <gate> will <close>.
  因:
    - cause | penyebab | အကြောင်းရင်း
    - The <enclosure> burst, and the <big> man inside was the <cause>.
  翌:
    - the following | berikutnya | နောက်တစ် (ရက်၊ နှစ်)
    - The chick will dry its <feathers> and <stand> today, and fly on <the following> day.
  掃:
    - sweep | menyapu | လှည်း
    - With a <cover> on your hair and a <cloth> in the <fingers> of one <hand>, you start to <sweep>.
  湿:
    - damp | lembap | စိုထိုင်း
    - Pour <water> on the <seedbed> so that even in the <sun> it stays <damp>.
  乾:
    - dry | kering | ခြောက်
    - For <ten> days farmers rise <early> to <beg> for rain, for the land is <dry>.
  燥:
    - parch | mengering | သွေ့ခြောက်
    - Hang wet <goods> on a <tree> beside the <fire>, and they <parch>.
  換:
    - exchange | menukar | လဲလှယ်
    - A <crouching figure> holds out a <big> <frame> in one <hand>, hoping to <exchange> it.
  修:
    - mend; master | memperbaiki; mendalami | ပြုပြင်; လေ့ကျင့်
    - A <person> ties new <bristles> to a <rod> with a strip of <cane> to <mend> the broom.
  煙:
    - smoke | asap | မီးခိုး
    - Set <fire> to a <basket> lying on wet <soil>, and all you get is <smoke>.
  筒:
    - tube | tabung | ကျည်တောက်
    - A length of <bamboo> is the <same> width all along, a perfect <tube>.
  猫:
    - cat | kucing | ကြောင်
    - The <beast> asleep on your best <seedling> is the <cat>.
grammar:
  koto-dashi:
    means: since, for one thing | mumpung; lagi pula | လည်း ဖြစ်တာမို့
    formation: plain form (noun + の, な-adjective + な) + こと だ し
    explain: Gives one light reason, among others, for a suggestion or decision. It is a little more polite than し alone, and こと です し is politer still.
    mistake:
      wrong: 天気[てんき] も いい の こと だ し、 布団[ふとん] を 干[ほ]そう。
      right: 天気[てんき] も いい こと だ し、 布団[ふとん] を 干[ほ]そう。
      why: An い-adjective joins こと directly.
    neighbour:
      〜こと だ から: こと だ から predicts from someone's character; こと だ し backs up a proposal.
    examples:
      - 天気[てんき] も いい <こと だ し>、 網戸[あみど] を 洗[あら]おう。: Since the weather is nice, let's wash the screens.
      - 大掃除[おおそうじ] も 終[お]わった <こと だ し>、 お茶[ちゃ] に しません か。: Since the big clean is over, shall we have tea?
      - もう 着[き]ない <こと だ し>、 この 毛皮[けがわ] は 処分[しょぶん]する。: Since I no longer wear it, I will get rid of this fur.
    exercises:
      - choose:
          はしご も ある <こと だ し>、 電球[でんきゅう] も 替[か]えよう。: Since we have the ladder, let's change the bulb too.
        wrong:
          こと なく: This means “without doing”.
          くせ に: This is a scornful “even though”.
      - choose:
          道具[どうぐ] も <そろった> こと だ し、 始[はじ]めましょう。: Since we have all the tools, let's begin.
        wrong:
          そろって: こと needs a plain form before it.
          そろえば: A condition cannot modify こと.
      - type:
          雨[あめ] も <やんだ> こと だ し、 換気[かんき]しよう。: Since the rain has stopped, let's air the room.
        from: やむ
        why: It has already stopped, so use the plain past.
      - order:
          <準備[じゅんび] も / 整[ととの]った / こと / だ し>、 少[すこ]し 休[やす]もう。: Since everything is ready, let's rest a little.
  te-wa-repeated:
    means: do … and then …, over and over | berulang kali … lalu … | လိုက် … လိုက်နဲ့
    formation: て-form + は + second verb
    explain: Describes two actions that repeat as a pair. The pair is often said twice, with the second verb in its stem form, to give a rhythm.
    mistake:
      wrong: 一度[いちど] だけ 洗[あら]って は 干[ほ]した。
      right: 一度[いちど] だけ 洗[あら]って 干[ほ]した。
      why: This pattern is only for repeated actions.
    neighbour:
      〜たり 〜たり: たり lists sample actions in no order; て は repeats a fixed sequence.
    examples:
      - 浴槽[よくそう] を こすっ<て は> すすぎ、 こすっ<て は> すすいだ。: I scrubbed and rinsed the tub, scrubbed and rinsed it.
      - 古[ふる]い 写真[しゃしん] を 見[み]つけ<て は> 手[て] を 止[と]めて しまう。: I keep finding old photos and stopping work.
      - 子猫[こねこ] は 紙[かみ]くず を 追[お]いかけ<て は> 転[ころ]んで いる。: The kitten keeps chasing a scrap of paper and tumbling over.
    exercises:
      - choose:
          雪[ゆき] が <降[ふ]って は> やみ、 降[ふ]って は やむ。: The snow falls and stops, falls and stops.
        wrong:
          降[ふ]る は: は follows the て-form.
          降[ふ]った は: The past form cannot take は.
      - choose:
          弟[おとうと] は 安[やす]い 物[もの] を 買[か]って <は> すぐ 捨[す]てる。: My brother is forever buying cheap things and throwing them straight out.
        wrong:
          を: を cannot follow the て-form.
          が: が cannot follow the て-form.
      - type:
          シール を <貼[は]って> は はがし、 位置[いち] を 直[なお]した。: I stuck the label on and peeled it off again and again to get it straight.
        from: 貼[は]る
        why: The first action of the pair is in the て-form.
      - spot:
          祖母[そぼ] は 少[すこ]し <縫[ぬ]って> は 休[やす]む。: My grandmother sews a little and rests, again and again.
        error: 縫[ぬ]う
        why: Use the て-form before は.
  nai-mono-ka:
    means: is there no way to | tidak adakah cara agar | နိုင်မယ့် နည်းမရှိဘူးလား
    formation: ない-form (often potential) + もの か (or もの だろう か)
    explain: Expresses a strong wish for something that is hard to bring about. It is often said to yourself, with 何[なん]とか. もの でしょう か makes it an indirect request.
    mistake:
      wrong: この かび を 何[なん]とか 取[と]れません もの か。
      right: この かび を 何[なん]とか 取[と]れない もの か。
      why: もの follows the plain negative.
    neighbour:
      〜もの か: After a positive verb, もの か is a flat refusal, “as if I would”.
    examples:
      - この 湿気[しっけ] は 何[なん]とか なら<ない もの か>。: Can nothing be done about this damp?
      - もっと 楽[らく] に かび が 取[と]れ<ない もの か> と 考[かんが]えた。: I wondered whether there was no easier way to remove mould.
      - 年内[ねんない] に 修繕[しゅうぜん]して いただけ<ない もの でしょう か>。: Is there no way you could repair it before the year is out?
    exercises:
      - choose:
          この 隙間[すきま] を うまく <隠[かく]せない> もの か。: Is there no way to hide this gap neatly?
        wrong:
          隠[かく]す: This makes a refusal, “as if I would hide it”.
          隠[かく]して: The て-form cannot modify もの.
      - choose:
          さびた 自転車[じてんしゃ] を 直[なお]せない <もの か>。: Is there no way to fix the rusty bicycle?
        wrong:
          はず だ: This says that it surely cannot be fixed.
          わけ だ: This concludes that it cannot be fixed.
      - type:
          誰[だれ] か 手伝[てつだ]って <くれない> もの か。: If only someone would help me.
        from: くれる
        why: The wish uses the plain negative.
      - order:
          もっと <いい / 方法[ほうほう] は / ない / もの か>。: Is there really no better way?
  goto-whole:
    means: together with; … and all | sekalian dengan | ပါ တစ်ခါတည်း
    forms: ごと
    formation: noun + ごと
    explain: Says that something is handled along with a container or part that is normally removed. It takes no に.
    mistake:
      wrong: りんご を 皮[かわ] の ごと 食[た]べる。
      right: りんご を 皮[かわ] ごと 食[た]べる。
      why: ごと attaches directly to the noun.
    neighbour:
      〜ごと に: With に, ごと means “every” or “each”.
    examples:
      - 古[ふる]い 衣類[いるい] を 箱[はこ] <ごと> 処分[しょぶん]した。: I got rid of the old clothes, box and all.
      - 引[ひ]き出[だ]し <ごと> 外[そと] に 出[だ]して 整頓[せいとん]する。: Take it outside, drawer and all, and sort it.
      - テープ を はがしたら、 ペンキ <ごと> はがれた。: When I peeled off the tape, the paint came away with it.
    exercises:
      - choose:
          この 魚[さかな] は 骨[ほね] <ごと> 食[た]べられる。: You can eat this fish bones and all.
        wrong:
          だけ: This would mean eating only the bones.
          ずつ: This follows an amount.
      - choose:
          お金[かね] を 財布[さいふ] <ごと> なくした。: I lost my money, wallet and all.
        wrong:
          ごと に: This means “for each wallet”.
          向[む]き: This means “suited to”.
      - spot:
          破片[はへん] は 紙[かみ] に 包[つつ]んで、 紙[かみ] <ごと> 捨[す]てる。: Wrap the shards in paper and throw them out, paper and all.
        error: ほど
        why: ごと means that the paper goes too.
      - order:
          スープ を <鍋[なべ] / ごと / 冷[ひ]やして / ください>。: Please chill the soup, pot and all.
  gakari:
    means: taking (so much time or so many people) | memakan (waktu, tenaga) | (အချိန်၊ လူအင်အား) သုံးပြီး
    forms: がかり
    formation: number of people or length of time + がかり (で, の)
    explain: Stresses how many people or how much time a job required. It implies a big effort, so it does not suit tiny amounts.
    mistake:
      wrong: 千円[せんえん] がかり で 電球[でんきゅう] を 買[か]った。
      right: 千円[せんえん] で 電球[でんきゅう] を 買[か]った。
      why: がかり counts people or time, not a price.
    neighbour:
      〜かけて: かけて reports time or money spent; がかり can also count people and stresses the labour.
    examples:
      - 四人[よにん] <がかり> で ピアノ を 運[はこ]んだ。: It took four of us to carry the piano.
      - 雨戸[あまど] の 修繕[しゅうぜん] は 三日[みっか] <がかり> だった。: Repairing the shutters was a three-day job.
      - 倉庫[そうこ] の 改造[かいぞう] は 半年[はんとし] <がかり> の 仕事[しごと] だ。: Converting the warehouse is a job of six months.
    exercises:
      - choose:
          三人[さんにん] <がかり> で 冷蔵庫[れいぞうこ] を 動[うご]かした。: It took three people to move the fridge.
        wrong:
          向[む]き: This means “suited to”.
          だらけ: This means “covered in”.
      - choose:
          これ は 二年[にねん] がかり <の> 工事[こうじ] だ。: This is a building job that takes two years.
        wrong:
          を: を cannot link two nouns.
          に: Use の before a noun.
      - spot:
          五時間[ごじかん] がかり <で> 台所[だいどころ] を 磨[みが]いた。: It took five hours to scrub the kitchen.
        error: を
        why: Before a verb, がかり takes で.
      - order:
          庭[にわ] の 手入[てい]れ は <一日[いちにち] / がかり / に / なった>。: Tending the garden ended up taking all day.
passages:
  keep-or-throw:
    title: What the cupboard held | Isi lemari itu | ဗီရိုထဲက ပစ္စည်းတွေ
    lines:
      - ¶ 年末[ねんまつ]、 小野[おの] さん の 家[いえ] の 大掃除[おおそうじ] を 手伝[てつだ]った。: At the end of the year I helped with Mrs Ono's big clean.
      - 流[なが]し も 浴槽[よくそう] も 午前[ごぜん] の うち に ぴかぴか に なった が、 問題[もんだい] は 奥[おく] の 部屋[へや] だった。: The sink and tub were sparkling by noon, but the problem was the back room.
      - 亡[な]くなった ご 主人[しゅじん] の 荷物[にもつ] で 窓[まど] が 塞[ふさ]がり、 換気[かんき] が できない ので、 壁[かべ] には かび が 生[は]えて いた。: The window was blocked by her late husband's things, so the room could not be aired and mould had grown on the wall.
      - ¶ 「もう 十年[じゅうねん] たった こと だ し、 箱[はこ] ごと 処分[しょぶん]して」 と 小野[おの] さん は 言[い]った。: “It has been ten years, so get rid of them, boxes and all,” she said.
      - ところが、 私[わたし] たち が 二人[ふたり] がかり で 箱[はこ] を 運[はこ]ぶ と、 ふた を 開[あ]けて は 黙[だま]り込[こ]む。: But as two of us carried out the boxes, she kept opening the lids and falling silent.
      - 中[なか] には、 のこぎり や 金[かな]づち が きちんと 整頓[せいとん]されて いた。: Inside, saws and hammers were neatly arranged.
      - アパート の 修繕[しゅうぜん] は、 すべて ご 主人[しゅじん] が して いた そう だ。: Her husband, she said, had done all the repairs on the flats.
      - ¶ 捨[す]てず に 済[す]む 方法[ほうほう] は ない もの か と 考[かんが]えて いる と、 ミン さん が さびた のこぎり の 手入[てい]れ を 始[はじ]めた。: As I wondered whether there was no way to avoid throwing them out, Min began working on a rusty saw.
      - そして、 それ で 板[いた] を 切[き]り、 壊[こわ]れて いた 雨戸[あまど] を 直[なお]して しまった。: Then he cut a board with it and went and fixed the broken shutter.
      - くぎ を 打[う]つ 音[おと] を 聞[き]いて、 小野[おの] さん は 「懐[なつ]かしい 音[おと] ね」 と 笑[わら]った。: Hearing the nails go in, Mrs Ono smiled and said, “That sound takes me back.”
      - ¶ 結局[けっきょく]、 衣類[いるい] は 処分[しょぶん]し、 道具[どうぐ] は 住[す]んで いる 人[ひと] が 誰[だれ] でも 使[つか]える ように、 アパート の 入[い]り口[ぐち] に 置[お]く こと に なった。: In the end the clothes went, and the tools were put at the entrance to the flats for any resident to use.
      - しまって おく より 使[つか]う ほう が、 その 人[ひと] を 近[ちか]く に 感[かん]じられる の かもしれない。: Perhaps using things keeps a person closer than storing them does.
    questions:
      - ask: 小野[おの] さん が 「黙[だま]り込[こ]む」 の は なぜ だ と 考[かんが]えられます か。
        right: 本当[ほんとう] は 夫[おっと] の 物[もの] を 捨[す]てる の が つらい から
        wrong:
          - 箱[はこ] が 重[おも]くて 一人[ひとり] では 運[はこ]べない から
          - 箱[はこ] の 中[なか] が ごちゃごちゃ だった から
          - 流[なが]し の 掃除[そうじ] が まだ 残[のこ]って いる から
        evidence: 5
      - ask: 道具[どうぐ] は どう なりました か。
        right: アパート の みんな で 使[つか]う こと に なった。
        wrong:
          - ミン さん が 全部[ぜんぶ] もらう こと に なった。
          - 衣類[いるい] と 一緒[いっしょ]に 捨[す]てる こと に なった。
          - 奥[おく] の 部屋[へや] に 戻[もど]す こと に なった。
        evidence: 11
dialogues:
  ladder:
    title: What comes first | Mana yang lebih dulu | ဘာကို အရင်လုပ်မလဲ
    scene: home
    lines:
      - (ken) おばあさん、 網戸[あみど] は 洗[あら]った よ。 二時間[にじかん] がかり だった。 次[つぎ] は 床[ゆか] を 拭[ふ]けば いい？: Grandma, I have washed the screens. It took two hours. Shall I wipe the floor next?
      - (ono) 床[ゆか] は 最後[さいご]。 はしご も 出[だ]した こと だ し、 蛍光灯[けいこうとう] を 拭[ふ]いて。: The floor is last. Since the ladder is out, wipe the fluorescent light.
      - (ken) 床[ゆか] が 先[さき] じゃ だめ な の？: Can't I do the floor first?
      - (ono) 上[うえ] から ちり が 落[お]ちて、 また 汚[よご]れる でしょう。 ドア の ペンキ は 明日[あした] で いい わ。: Dust will fall from above and dirty it again. The paint on the door can wait until tomorrow.
      - (ken) もっと 楽[らく] に できない もの か なあ。 毎年[まいとし]、 汚[よご]して は 磨[みが]いて。: Is there no easier way? Every year we dirty it and scrub it.
      - (ono) こまめ に 手入[てい]れ を すれば いい の よ。 あなた の 部屋[へや] は 散[ち]らかって いない の？: You just look after it little and often. Isn't your own room untidy?
      - (ken) 今朝[けさ] 片付[かたづ]けた よ。 ごちゃごちゃ した 物[もの] は、 袋[ふくろ] ごと 運[はこ]んだ から。: I tidied it this morning. I carried off all the clutter, bags and all.
      - (ono) 運[はこ]んだ って、 どこ へ？: Carried it off where?
      - (ken) この 家[いえ] の 二階[にかい]。: Upstairs in this house.
    questions:
      - ask: 男[おとこ]の人[ひと] は この 後[あと]、 まず 何[なに] を します か。
        right: 蛍光灯[けいこうとう] を 拭[ふ]く。
        wrong:
          - 床[ゆか] を 拭[ふ]く。
          - 網戸[あみど] を 洗[あら]う。
          - ペンキ を 塗[ぬ]る。
        evidence: 2
      - ask: 男[おとこ]の人[ひと] は 自分[じぶん] の 部屋[へや] の 物[もの] を どう しました か。
        right: 祖母[そぼ] の 家[いえ] に 移[うつ]した。
        wrong:
          - 袋[ふくろ] に 入[い]れて 捨[す]てた。
          - 棚[たな] に きちんと 並[なら]べた。
          - 友達[ともだち] に 預[あず]けた。
        evidence: 9
checked: 外[そと] 四人[よにん] 後[あと]
