words:
  服装:
    - way of dressing | cara berpakaian | ဝတ်စားဆင်ယင်မှု
    - 山[やま] へ は 動[うご]き やすい 服装[ふくそう] で 来[き]て ください。: Come to the mountain dressed for easy movement.
  前髪:
    - fringe; bangs | poni | နဖူးဆံပင်
    - 目[め] に 入[はい]る ので、前髪[まえがみ] を 切[き]った。: I cut my fringe because it was getting in my eyes.
  毛糸:
    - knitting wool | benang wol | သိုးမွေးချည်
    - 祖母[そぼ] が 赤[あか]い 毛糸[けいと] で 帽子[ぼうし] を 作[つく]って くれた。: My grandmother made me a hat from red wool.
  編む:
    - to knit; to plait | merajut; mengepang | ထိုးသည်; ကျစ်သည်
    - 冬[ふゆ] に なる 前[まえ] に セーター を 編[あ]みたい。: I want to knit a sweater before winter.
  乾かす:
    - to dry something | mengeringkan | အခြောက်ခံသည်
    - ぬれた 髪[かみ] を よく 乾[かわ]かして から 寝[ね]る。: I dry my wet hair well before bed.
  衣服:
    - clothing (formal) | sandang; busana | အဝတ်အထည်
    - 災害[さいがい] の 後[あと]、食料[しょくりょう] と 衣服[いふく] が 配[くば]られた。: After the disaster, food and clothing were handed out.
  白髪:
    - grey hair | uban | ဆံပင်ဖြူ
    - 父[ちち] は 年[とし] を 取[と]って、白髪[しらが] が 増[ふ]えた。: My father has more grey hair as he ages.
  糸:
    - thread | benang | အပ်ချည်
    - 針[はり] と 糸[いと] で ボタン を 付[つ]けた。: I put the button on with a needle and thread.
  縫う:
    - to sew | menjahit | ချုပ်သည်
    - 破[やぶ]れた ポケット を 自分[じぶん] で 縫[ぬ]った。: I sewed up the torn pocket myself.
  華やか:
    - gorgeous; bright | semarak | တောက်ပလှပသော
    - 花嫁[はなよめ] は 赤[あか] と 金[きん] の 華[はな]やか な 着物[きもの] を 着[き]て いた。: The bride wore a gorgeous red and gold kimono.
  制服:
    - uniform | seragam | ယူနီဖောင်း
    - この 高校[こうこう] の 生徒[せいと] は みんな 制服[せいふく] を 着[き]る。: All the pupils at this high school wear a uniform.
  眉:
    - eyebrow | alis | မျက်ခုံး
    - 祖父[そふ] の 目[め] の 上[うえ] には 太[ふと]い 眉[まゆ] が ある。: My grandfather has thick eyebrows over his eyes.
  模様:
    - pattern; markings | corak | အကွက်အဆင်
    - この 猫[ねこ] は 背中[せなか] に 丸[まる]い 模様[もよう] が ある。: This cat has round markings on its back.
  染める:
    - to dye | mewarnai; mencelup | ဆေးဆိုးသည်
    - 髪[かみ] を 茶色[ちゃいろ] に 染[そ]めた。: I dyed my hair brown.
  だらしない:
    - sloppy | tidak rapi; ceroboh | ဖရိုဖရဲနိုင်သော
    - シャツ が ズボン から 出[で]て いて、だらしない。: Your shirt is hanging out and looks sloppy.
  格好:
    - get-up; look | dandanan; gaya | ဝတ်ပုံစားပုံ
    - そんな 格好[かっこう] で 外[そと] に 出[で]たら、寒[さむ]い よ。: You'll be cold if you go out in that get-up.
  唇:
    - lips | bibir | နှုတ်ခမ်း
    - 冬[ふゆ] は 唇[くちびる] が 乾[かわ]いて、笑[わら]う と 痛[いた]い。: In winter my lips get dry and it hurts to smile.
  柄:
    - print on fabric | motif kain | အထည်အဆင်
    - 花[はな] の 柄[がら] の スカート を 買[か]った。: I bought a skirt with a flower print.
  そる:
    - to shave | mencukur | ရိတ်သည်
    - 毎朝[まいあさ] 顔[かお] を 洗[あら]って、ひげ を そる。: Every morning I wash my face and shave.
  みっともない:
    - unsightly; undignified | memalukan dilihat | ကြည့်ရဆိုးသော
    - 人[ひと] の 前[まえ] で けんか を する の は みっともない。: It is undignified to quarrel in front of people.
  姿:
    - figure; the sight of someone | sosok; wujud | ပုံပန်းသဏ္ဌာန်
    - 窓[まど] から 母[はは] の 姿[すがた] が 見[み]えた。: I caught sight of my mother's figure from the window.
  爪:
    - nail; claw | kuku | လက်သည်း; ခြေသည်း
    - 料理[りょうり] の 仕事[しごと] を する 人[ひと] は 爪[つめ] を 短[みじか]く 切[き]る。: People who work with food cut their nails short.
  無地:
    - plain; unpatterned | polos | အဆင်မပါ ပြောင်
    - 面接[めんせつ] には 白[しろ]い 無地[むじ] の シャツ が いい。: A plain white shirt is best for an interview.
  巻く:
    - to wrap round; to roll | melilitkan; menggulung | ပတ်သည်; လိပ်သည်
    - 首[くび] に タオル を 巻[ま]いて 働[はたら]く。: I work with a towel wrapped round my neck.
  個性的:
    - individual; quirky | berkarakter unik | ကိုယ်ပိုင်ဟန်ရှိသော
    - 右[みぎ] と 左[ひだり] で 色[いろ] が 違[ちが]う、個性的[こせいてき] な 靴[くつ] だ。: They are quirky shoes, a different colour on each foot.
  見た目:
    - how something looks | tampak luar | မြင်ရပုံ
    - 見[み]た目[め] は 悪[わる]い が、味[あじ] は いい。: It looks bad but tastes good.
  額:
    - forehead | dahi | နဖူး
    - 額[ひたい] に 手[て] を 当[あ]てる と、熱[ねつ] が あった。: I put a hand to his forehead and he had a fever.
  しわ:
    - wrinkle; crease | kerut; kusut | အတွန့်; အရေးအကြောင်း
    - アイロン で シャツ の しわ を 取[と]る。: I get the creases out of my shirt with an iron.
  畳む:
    - to fold up | melipat | ခေါက်သည်
    - 乾[かわ]いた タオル を 畳[たた]んで、棚[たな] に 入[い]れた。: I folded the dry towels and put them on the shelf.
  微妙:
    - subtle; iffy | tipis bedanya; meragukan | သိမ်မွေ့သော; ပြောရခက်သော
    - 同[おな]じ 青[あお] でも、色[いろ] が 微妙[びみょう] に 違[ちが]う。: They are both blue, but the shades differ subtly.
  外見:
    - outward appearance | penampilan | အပြင်ပန်း ရုပ်ရည်
    - 人[ひと] を 外見[がいけん] で 判断[はんだん]して は いけない。: You mustn't judge people by their outward appearance.
  身長:
    - a person's height | tinggi badan | အရပ်အမြင့်
    - 兄[あに] は 身長[しんちょう] が 高[たか]くて、ドア に 頭[あたま] が 当[あ]たる。: My brother is so tall that his head hits the door frame.
  染み:
    - stain | noda | အစွန်းအထင်း
    - コーヒー の 染[し]み は 洗[あら]って も なかなか 落[お]ちない。: Coffee stains are hard to wash out.
  縮む:
    - to shrink | menyusut | ကျုံ့သည်
    - お湯[ゆ] で 洗[あら]ったら、セーター が 縮[ちぢ]んだ。: The sweater shrank when I washed it in hot water.
  真っ白:
    - pure white | putih bersih | ဖြူဖွေးသော
    - 雪[ゆき] で 庭[にわ] が 真[ま]っ白[しろ] に なった。: The garden turned pure white with snow.
  スタイル:
    - figure; style | bentuk tubuh; gaya | ကိုယ်လုံးကိုယ်ပေါက်; စတိုင်
    - 彼女[かのじょ] は 足[あし] が 長[なが]くて、スタイル が いい。: She has long legs and a good figure.
  袖:
    - sleeve | lengan baju | အင်္ကျီလက်
    - この シャツ は 袖[そで] が 長[なが]すぎて、手[て] が 出[で]ない。: The sleeves on this shirt are so long that my hands don't show.
  穴:
    - hole | lubang | အပေါက်
    - 靴下[くつした] の 穴[あな] から 指[ゆび] が 見[み]える。: My toe shows through a hole in my sock.
  伸びる:
    - to grow longer; to stretch | memanjang; melar | ရှည်လာသည်; ဆန့်သည်
    - 髪[かみ] が 伸[の]びた ので、そろそろ 切[き]りたい。: My hair has grown, so I want it cut soon.
  奇妙:
    - odd; bizarre | ganjil | ထူးဆန်းသော
    - 夏[なつ] な のに 厚[あつ]い コート を 着[き]た、奇妙[きみょう] な 人[ひと] を 見[み]た。: I saw an odd person wearing a thick coat in summer.
  流行:
    - a trend; epidemic | tren; wabah | ခေတ်စားမှု; ကူးစက်ပျံ့နှံ့မှု
    - 雑誌[ざっし] で 今年[ことし] の 流行[りゅうこう] の 色[いろ] を 調[しら]べた。: I looked up this year's trend colours in a magazine.
  襟:
    - collar | kerah | ကော်လာ
    - 風[かぜ] が 冷[つめ]たい ので、コート の 襟[えり] を 立[た]てた。: The wind was cold, so I turned up my coat collar.
  幅:
    - width | lebar | အကျယ်
    - この 靴[くつ] は 幅[はば] が 狭[せま]くて、足[あし] が 痛[いた]い。: These shoes are narrow in width and hurt my feet.
  整える:
    - to neaten; to get ready | menata | သပ်ရပ်အောင် ပြင်သည်
    - 鏡[かがみ] の 前[まえ] で 髪[かみ] を 整[ととの]えた。: I neatened my hair in front of the mirror.
  すっきり:
    - neat and refreshed | rapi dan lega | ရှင်းရှင်းလင်းလင်း
    - 髪[かみ] を 短[みじか]く して、すっきり した。: I had my hair cut short and feel refreshed.
  化粧:
    - make-up | riasan | မိတ်ကပ်လိမ်းခြင်း
    - 寝[ね]る 前[まえ] に 化粧[けしょう] を 落[お]とす。: I take off my make-up before bed.
  生地:
    - fabric; dough | bahan pakaian; adonan | ပိတ်စအသား; မုန့်သား
    - この スーツ は 生地[きじ] が 薄[うす]くて 涼[すず]しい。: This suit is of thin fabric and is cool.
  宝石:
    - jewel | permata | ကျောက်မျက်
    - 指輪[ゆびわ] に 赤[あか]い 宝石[ほうせき] が 光[ひか]って いる。: A red jewel is glinting in the ring.
  目立つ:
    - to stand out | mencolok | ထင်ရှားပေါ်လွင်သည်
    - 白[しろ]い 服[ふく] は 汚[よご]れ が 目立[めだ]つ。: Dirt stands out on white clothes.
  ぶかぶか:
    - baggy | kedodoran | ပွယောင်းယောင်း
    - 兄[あに] の ズボン は 大[おお]きくて、僕[ぼく] には ぶかぶか だ。: My brother's trousers are big and baggy on me.
  口紅:
    - lipstick | lipstik | နှုတ်ခမ်းနီ
    - カップ に 赤[あか]い 口紅[くちべに] が 付[つ]いて いる。: There is red lipstick on the cup.
  布:
    - cloth | kain | အဝတ်စ
    - 柔[やわ]らかい 布[ぬの] で 眼鏡[めがね] を きれい に する。: I clean my glasses with a soft cloth.
  美人:
    - beautiful woman | wanita cantik | မိန်းမချော
    - 祖母[そぼ] は 若[わか]い ころ、村[むら] で 一番[いちばん] の 美人[びじん] だった。: In her youth my grandmother was the greatest beauty in the village.
  映る:
    - to be reflected | terpantul | အရိပ်ထင်သည်
    - 湖[みずうみ] に 富士山[ふじさん] が 映[うつ]って いる。: Mount Fuji is reflected in the lake.
  ぼろぼろ:
    - worn to tatters | compang-camping | စုတ်ပြတ်နေသော
    - 十年[じゅうねん] 使[つか]った かばん は もう ぼろぼろ だ。: The bag I have used for ten years is in tatters.
  香水:
    - perfume | parfum | ရေမွှေး
    - 香水[こうすい] の におい が 強[つよ]すぎて、頭[あたま] が 痛[いた]い。: The smell of perfume is so strong that my head aches.
  綿:
    - cotton | katun | ချည်ထည်
    - 夏[なつ] は 汗[あせ] を よく 吸[す]う 綿[めん] の シャツ を 着[き]る。: In summer I wear cotton shirts, which absorb sweat well.
  雰囲気:
    - atmosphere; air | suasana; aura | ပတ်ဝန်းကျင် အငွေ့အသက်
    - 静[しず]か で 雰囲気[ふんいき] の いい 店[みせ] です ね。: It's a quiet place with a nice atmosphere.
  はめる:
    - to slip on; to fit in | mengenakan; memasangkan | စွပ်သည်
    - 花嫁[はなよめ] の 指[ゆび] に 指輪[ゆびわ] を はめた。: He slipped the ring on the bride's finger.
  なんとなく:
    - somehow; for no clear reason | entah kenapa | ဘာရယ်မဟုတ်ဘဲ
    - 理由[りゆう] は ない が、なんとなく この 色[いろ] が 好[す]き だ。: There's no reason, but somehow I like this colour.
  美容院:
    - hair salon | salon | အလှပြင်ဆိုင်
    - 駅[えき] の 前[まえ] の 美容院[びよういん] で 髪[かみ] を 切[き]った。: I had my hair cut at the salon by the station.
  革:
    - leather | kulit olahan | သားရေ
    - 革[かわ] の 靴[くつ] は 雨[あめ] に 弱[よわ]い。: Leather shoes don't stand up to rain.
  魅力:
    - charm; appeal | daya tarik | ဆွဲဆောင်မှု
    - 彼女[かのじょ] の 魅力[みりょく] は 明[あか]るい 笑顔[えがお] だ。: Her charm is her bright smile.
  ほどく:
    - to untie; to unpick | membuka ikatan | ဖြည်သည်
    - プレゼント の ひも を ほどいて、箱[はこ] を 開[あ]けた。: I untied the string on the present and opened the box.
  わりと:
    - fairly; more than expected | lumayan | အတော်အတန်
    - 安[やす]かった けど、この コート は わりと 暖[あたた]かい。: It was cheap, but this coat is fairly warm.
kanji:
  席:
    - seat | tempat duduk | ထိုင်ခုံ
    - In the <shed>, <twenty> guests each get a <cloth> on the floor as a <seat>.
  静:
    - quiet | tenang | တိတ်ဆိတ်
    - After the <quarrel>, both gaze at the <blue> sky and go <quiet>.
  酒:
    - alcohol | arak | အရက်
    - That is not <water> in the <sake jar>. It is <alcohol>.
  録:
    - record | mencatat | မှတ်တမ်းတင်
    - Each speck of <gold> that your <fingers> lift from the <water>, you <record>.
  丸:
    - round | bulat | လုံးဝိုင်း
    - Roll a <dot> of dough <nine> times and it comes out <round>.
  毛:
    - fur; hair | bulu | အမွေး
    - A curled tail with tufts sticking out on both sides is covered in <fur>.
  糸:
    - thread | benang | ချည်
    - Two twisted loops with three loose ends dangling below make a skein of <thread>.
  編:
    - knit; compile | merajut; menyusun | ထိုးယက်; စီစဉ်တည်းဖြတ်
    - By the <door>, with <thread> and a <volume> of patterns, Grandma sits down to <knit>.
  衣:
    - clothes | baju | အဝတ်
    - A collar at the top, two wide sleeves and a wrapped hem show <clothes>.
  制:
    - control | kendali | ထိန်းချုပ်
    - With a red <cloth> and a <knife>, the matador keeps the <cow> under <control>.
  格:
    - status; standard | derajat; standar | အဆင့်အတန်း
    - At the timber market, <each> <tree> is marked with its <status>.
  袖:
    - sleeve | lengan baju | အင်္ကျီလက်
    - The <reason> that <clothes> have room for your arm is the <sleeve>.
  整:
    - put in order | menata | စီစဉ်ပြင်ဆင်
    - Tap the <bundle> with a <cane> until every end is <correct> and <put in order>.
grammar:
  nanka:
    means: something like; the likes of | semacam; ah, cuma | လိုမျိုး; လောက်တော့
    formation: noun + なんか
    explain: なんか is a casual など. It offers something as a light suggestion, or, with a negative, brushes it aside. Used of yourself it sounds modest, but used of others it is rude.
    mistake:
      wrong: 化粧[けしょう] を なんか しない。
      right: 化粧[けしょう] なんか しない。
      why: なんか replaces を.
    neighbour:
      〜なんて: なんて can also follow a whole clause to show surprise.
    examples:
      - この 無地[むじ] の シャツ <なんか> どう です か。: How about something like this plain shirt?
      - 流行[りゅうこう] <なんか> 気[き]にしない。: I don't care about things like trends.
      - 私[わたし] <なんか>、まだ 下手[へた] です。: The likes of me are still no good at it.
    exercises:
      - choose:
          宝石[ほうせき] <なんか> 欲[ほ]しくない。: I don't want things like jewels.
        wrong:
          しか: しか would mean that you want only jewels.
          ずつ: ずつ follows an amount.
      - choose:
          お土産[みやげ] に、この 香水[こうすい] <なんか> いい ん じゃない？: Wouldn't something like this perfume be good as a present?
        wrong:
          だらけ: だらけ means "covered in".
          きり: きり means "only" or "not since".
      - order:
          <制服[せいふく] / なんか / 着[き]たくない / よ>。: I don't want to wear any uniform.
      - spot:
          <白髪[しらが]> なんか 一本[いっぽん] も ない よ。: Grey hair? I haven't a single one.
        error: 白髪[しらが] が
        why: なんか takes the place of が.
  rashii-typical:
    means: typical of; true to | khas; mencerminkan | ပီသတဲ့
    formation: noun + らしい
    explain: This らしい says that something shows the true qualities of what it is. It changes like an い-adjective. らしくない means "out of character".
    mistake:
      wrong: 自分[じぶん] らしい 生[い]きたい。
      right: 自分[じぶん] らしく 生[い]きたい。
      why: Before a verb, らしい becomes らしく.
    neighbour:
      〜みたい: みたい is like something that it is not. らしい is like what it really is.
    examples:
      - 流行[りゅうこう] より、自分[じぶん] <らしい> 服装[ふくそう] を 選[えら]びたい。: I'd rather dress in a way true to myself than follow trends.
      - 春[はる] <らしい> 明[あか]るい 柄[がら] です ね。: That's a bright print, just right for spring.
      - だらしない 格好[かっこう] は 森[もり] さん <らしくない>。: A sloppy look isn't like Ms Mori.
    exercises:
      - choose:
          四月[しがつ] に なって、やっと 春[はる] <らしい> 天気[てんき] に なった。: Now that it is April, we finally have proper spring weather.
        wrong:
          らしく: らしく comes before a verb.
          だらけ: だらけ means "covered in".
      - choose:
          学生[がくせい] は 学生[がくせい] <らしく> し なさい。: Students should behave like students.
        wrong:
          らしい: らしい comes before a noun.
          らしくて: The て form cannot describe する.
      - spot:
          遅刻[ちこく]する なんて、君[きみ] <らしくない> ね。: It's not like you to be late.
        error: らしい じゃありません
        why: らしい makes its negative like an い-adjective.
      - order:
          それ は <エマ さん / らしい / 考[かんが]え方[かた] / だ>。: That way of thinking is typical of Emma.
  you-ni-mieru:
    means: look as though | tampak seperti | သလို မြင်ရတယ်
    formation: plain form (な-adjective + な, noun + の) + ように 見[み]える
    explain: ように 見[み]える describes how something appears to the eye, and leaves open whether it is true. An adjective can also go straight before 見[み]える in its adverb form.
    mistake:
      wrong: この 生地[きじ] は 革[かわ] ように 見[み]える。
      right: この 生地[きじ] は 革[かわ] の ように 見[み]える。
      why: A noun needs の before ように.
    neighbour:
      〜ふり を する: ふり is deliberate pretending. ように 見[み]える is just the viewer's impression.
    examples:
      - 黒[くろ]い 服[ふく] を 着[き]る と、やせた <ように 見[み]える>。: In black clothes you look as though you have lost weight.
      - この ガラス は 宝石[ほうせき] の <ように 見[み]えます>。: This glass looks like a jewel.
      - 彼[かれ] は 怒[おこ]って いる <ように 見[み]えた> が、眠[ねむ]い だけ だった。: He looked as though he was angry, but he was just sleepy.
    exercises:
      - choose:
          二人[ふたり] は 姉妹[しまい] <の> ように 見[み]える。: The two look as though they were sisters.
        wrong:
          な: な is for な-adjectives.
          だ: だ cannot come before ように.
      - choose:
          少[すこ]し 背[せ] が 伸[の]びた <ように> 見[み]える。: You look as though you have grown a little.
        wrong:
          ような: ような comes before a noun.
          ため に: ため に gives a cause or purpose.
      - type:
          母[はは] は <疲[つか]れて いる> ように 見[み]えた。: My mother looked as though she was tired.
        from: 疲[つか]れる
        also: つかれた つかれていた
        why: A present state takes て いる.
      - order:
          この 染[し]み は <模様[もよう] / の / ように / 見[み]える>。: This stain looks like a pattern.
  fuu-style:
    means: in the style of | ala; bergaya | ပုံစံ; စတိုင်
    forms: 風[ふう]
    formation: noun + 風[ふう] の + noun, or 風[ふう] に + verb
    explain: 風[ふう] says that something is done in the style of a place, period or kind of person. It need not really come from there. こんな 風[ふう] に means "like this".
    mistake:
      wrong: 日本[にほん] の 風[ふう] 庭[にわ] を 作[つく]った。
      right: 日本[にほん] 風[ふう] の 庭[にわ] を 作[つく]った。
      why: 風[ふう] attaches straight to the noun, and の comes after it.
    neighbour:
      〜らしい: らしい is true to what it is. 風[ふう] borrows a style.
    examples:
      - インドネシア <風[ふう]> の 柄[がら] の シャツ を 買[か]った。: I bought a shirt with an Indonesian-style print.
      - 前髪[まえがみ] は こんな <風[ふう]> に して ください。: Please do my fringe in this style.
      - 会社員[かいしゃいん] <風[ふう]> の 男性[だんせい] が 入[はい]って きた。: A man who had the look of an office worker came in.
    exercises:
      - choose:
          これ は 着物[きもの] <風[ふう]> の コート です。: This is a kimono-style coat.
        wrong:
          だらけ: だらけ means "covered in".
          ずつ: ずつ means "each".
      - choose:
          カレー を ミャンマー 風[ふう] <に> 作[つく]った。: I made the curry in Myanmar style.
        wrong:
          の: の needs a noun after it.
          が: The style is not the subject.
      - order:
          <京都[きょうと] / 風[ふう] の / 料理[りょうり] を / 習[なら]った>。: I learnt Kyoto-style cooking.
      - spot:
          どんな 風[ふう] <に> 切[き]りましょう か。: In what style shall I cut it?
        error: な
        why: Before a verb, 風[ふう] takes に.
  koto-wa-ga:
    means: it is true that …, but | memang … sih, tetapi | တာတော့ … ပါတယ်၊ ဒါပေမဲ့
    formation: word + こと は + the same word + が or けど
    explain: Repeating a word around こと は admits that it is true, but without enthusiasm. The reservation follows が. A な-adjective takes な before こと.
    mistake:
      wrong: この 服[ふく] は 安[やす]い こと は 高[たか]い が、生地[きじ] が 薄[うす]い。
      right: この 服[ふく] は 安[やす]い こと は 安[やす]い が、生地[きじ] が 薄[うす]い。
      why: The same word must come on both sides of こと は.
    neighbour:
      〜が: が alone contrasts. こと は makes the first half a grudging admission.
    examples:
      - この ズボン は 入[はい]る <こと は> 入[はい]る が、少[すこ]し きつい。: I can get into these trousers, it's true, but they are a bit tight.
      - 華[はな]やか な <こと は> 華[はな]やか だ が、目立[めだ]ちすぎる。: It is gorgeous, true, but it stands out too much.
      - 洗[あら]った <こと は> 洗[あら]った けど、染[し]み は 落[お]ちなかった。: I did wash it, but the stain didn't come out.
    exercises:
      - choose:
          縫[ぬ]える <こと> は 縫[ぬ]える が、上手[じょうず] ではない。: I can sew, it's true, but not well.
        wrong:
          はず: はず is an expectation.
          つもり: つもり is an intention.
      - choose:
          <便利[べんり] な> こと は 便利[べんり] だ が、重[おも]い。: It is handy, true, but heavy.
        wrong:
          便利[べんり] だ: だ changes to な before こと.
          便利[べんり] に: に makes an adverb.
      - type:
          <暖[あたた]かい> こと は 暖[あたた]かい が、ぶかぶか だ。: It is warm, true, but baggy.
        from: 暖[あたた]かくて
        why: Use the plain adjective before こと.
      - spot:
          美容院[びよういん] に 行[い]った こと <は> 行[い]った が、休[やす]み だった。: I did go to the salon, but it was closed.
        error: を
        why: The pattern uses the contrastive は.
passages:
  old-sweater:
    title: The sweater that shrank | Sweter yang menyusut | ကျုံ့သွားတဲ့ ဆွယ်တာ
    lines:
      - ¶ 日本[にほん] へ 来[く]る 時[とき]、母[はは] が 真[ま]っ白[しろ] な セーター を 編[あ]んで くれた。: When I came to Japan, my mother knitted me a pure white sweater.
      - 暑[あつ]い 国[くに] で 毛糸[けいと] を 探[さが]す の は 大変[たいへん] だった はず だ。: It must have been hard to find wool in a hot country.
      - 心配[しんぱい]しすぎる 母[はは] らしい、とても 厚[あつ]い セーター だった。: It was a very thick sweater, typical of my mother, who worries too much.
      - ¶ ところが 先月[せんげつ]、染[し]み を 取[と]ろう と して お湯[ゆ] で 洗[あら]ったら、縮[ちぢ]んで しまった。: But last month I washed it in hot water to get a stain out, and it shrank.
      - 着[き]られる こと は 着[き]られる が、袖[そで] が 短[みじか]くて みっともない。: I can put it on, it's true, but the sleeves are short and unsightly.
      - 鏡[かがみ] に 映[うつ]った 私[わたし] は、子供[こども] の 服[ふく] を 借[か]りた ように 見[み]えた。: In the mirror I looked as though I had borrowed a child's clothes.
      - ¶ 捨[す]てられなくて 小野[おの] さん に 相談[そうだん]する と、「帽子[ぼうし] なんか どう？」 と 言[い]われた。: Unable to throw it away, I asked Mrs Ono, who said, "How about something like a hat?"
      - 小野[おの] さん に 教[おそ]わり ながら、自分[じぶん] で 布[ぬの] の ように 切[き]って 縫[ぬ]う と、わりと 上手[じょうず] に できた。: With her teaching me, I cut and sewed it myself like cloth, and it turned out fairly well.
      - 写真[しゃしん] を 送[おく]る と、母[はは] から すぐ 返信[へんしん] が 来[き]た。: When I sent a photo, my mother replied at once.
      - 「よく 似合[にあ]う。でも、体[からだ] が 寒[さむ]い でしょう。もう 一枚[いちまい] 編[あ]みます。」: '"It suits you. But your body must be cold. I''ll knit another."'
    questions:
      - ask: この 人[ひと] は 縮[ちぢ]んだ セーター を どう しました か。
        right: 自分[じぶん] で 帽子[ぼうし] に 変[か]えた
        wrong:
          - 小野[おの] さん に 縫[ぬ]って もらった
          - 袖[そで] を 長[なが]く 直[なお]した
          - 母[はは] の ところ に 送[おく]った
        evidence: 8
      - ask: 返信[へんしん] から、母親[ははおや] の どんな 気持[きも]ち が 分[わ]かります か。
        right: 寒[さむ]くない か 心配[しんぱい]して いる
        wrong:
          - 切[き]られた こと を 悲[かな]しんで いる
          - 洗[あら]い方[かた] に 腹[はら] を 立[た]てて いる
          - 同[おな]じ 帽子[ぼうし] が 欲[ほ]しい と 思[おも]って いる
        evidence: 10
dialogues:
  haircut:
    title: At the hair salon | Di salon | အလှပြင်ဆိုင်မှာ
    scene: shop
    lines:
      - (woman) 今日[きょう] は どんな 風[ふう] に しましょう か。: How would you like it today?
      - (ken) 来週[らいしゅう] 面接[めんせつ] な んです。まじめ な 学生[がくせい] の ように 見[み]える 髪[かみ] に して ください。: I have an interview next week. Please give me hair that makes me look like a serious student.
      - (woman) では、前髪[まえがみ] を 切[き]って 額[ひたい] を 出[だ]しましょう。色[いろ] も 黒[くろ] に 染[そ]めます か。: Then let's cut the fringe and show your forehead. Shall I dye it black too?
      - (ken) やっぱり、この 茶色[ちゃいろ] は 目立[めだ]ちます か。: So this brown does stand out?
      - (woman) 似合[にあ]う こと は 似合[にあ]います が、面接[めんせつ] には 微妙[びみょう] です ね。: It does suit you, but it's iffy for an interview.
      - (ken) じゃ、お願[ねが]いします。眉[まゆ] は 自分[じぶん] で 整[ととの]える ので、その まま で。: Go ahead, then. I'll neaten my eyebrows myself, so leave them.
      - (woman) ……はい、できました。すっきり して、雰囲気[ふんいき] が 変[か]わりました ね。: … There, all done. It's neat, and you have quite a different air.
      - (ken) わあ、僕[ぼく] らしくない。遅刻[ちこく] なんか 一度[いちど] も した こと が ない 人[ひと] みたい だ。: Wow, it's not like me. I look like someone who's never once been late.
      - (woman) 今日[きょう] の ご 予約[よやく] には 遅[おく]れました けど ね。: Though you were late for today's appointment.
    questions:
      - ask: ケン さん は 美容院[びよういん] で 何[なに] を して もらいました か。
        right: 前髪[まえがみ] を 切[き]って、黒[くろ] に 染[そ]めた
        wrong:
          - 前髪[まえがみ] を 切[き]って、茶色[ちゃいろ] に 染[そ]めた
          - 黒[くろ] に 染[そ]めて、眉[まゆ] を 整[ととの]えた
          - 前髪[まえがみ] を 切[き]って、眉[まゆ] を 整[ととの]えた
        evidence: 6
      - ask: 女[おんな]の人[ひと] は、茶色[ちゃいろ] の 髪[かみ] を どう 思[おも]いました か。
        right: 似合[にあ]う が、面接[めんせつ] には 合[あ]わない
        wrong:
          - 似合[にあ]わない が、面接[めんせつ] には いい
          - 似合[にあ]う し、面接[めんせつ] にも いい
          - 似合[にあ]わない し、だらしない
        evidence: 5
checked: 後[あと] 柄[がら] 額[ひたい] 風[ふう]
